/** Shows a dialog of app.html. Resolves to the value of the pressed button, or '' if dismissed. */
export function showSystemDialog(elementId) {
  const dialog = document.getElementById(elementId);
  dialog.returnValue = '';
  dialog.showModal();
  return new Promise(resolve => {
    dialog.addEventListener('close', () => resolve(dialog.returnValue), { once: true });
  });
}
