/** Opens the browser's file dialog. Resolves to no files if the user cancels. */
export function chooseFiles(accept: string, multiple = false): Promise<File[]> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept,
      multiple,
    });
    input.onchange = () => resolve([...input.files!]);
    input.oncancel = () => resolve([]);
    input.click();
  });
}
