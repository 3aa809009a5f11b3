export default async function stopSharedApiServer(): Promise<void> {
  await globalThis.sharedApiServer?.stop();
}
