module.exports = async function stopSharedServer() {
  await globalThis.sharedServer.stop();
};
