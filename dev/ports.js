// Loopback ports of the development server, the preview and the AI stub.
const serverPort = Number(process.env.SERVER_PORT ?? 8080);
const previewPort = Number(process.env.PREVIEW_PORT ?? 8090);
const aiStubPort = Number(process.env.AI_STUB_PORT ?? 8091);

module.exports = { serverPort, previewPort, aiStubPort };
