export default async function stopDevServer() {
  await globalThis.stopDevServer();
}
