/** Loopback ports of the development server and the preview. */
module.exports = {
  serverPort: Number(process.env.SERVER_PORT ?? 8080),
  previewPort: Number(process.env.PREVIEW_PORT ?? 8090),
};
