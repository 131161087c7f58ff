/** Opens the browser's file chooser. Resolves to `{name, bytes}`, or null if it is cancelled. */
export async function selectFile(accept = '') {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept });
  await new Promise(resolve => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  const [file] = input.files;
  return file ? { name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) } : null;
}
