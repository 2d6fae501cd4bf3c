/** Loopback ports of the development server, the preview and the AI stub. */
module.exports = {
  serverPort: Number(process.env.SERVER_PORT ?? 8080),
  previewPort: Number(process.env.PREVIEW_PORT ?? 8090),
  aiStubPort: Number(process.env.AI_STUB_PORT ?? 8091),
};
