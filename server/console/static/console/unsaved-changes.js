// Asks before leaving a page whose form has unsaved edits.

const form = document.querySelector('form[data-confirm-leave]');

export function hasUnsavedChanges() {
  return form?.dataset.confirmLeave === 'changed';
}

form?.addEventListener('input', (event) => {
  // A control without a name, such as the library search, is not saved.
  if (event.target.name) form.dataset.confirmLeave = 'changed';
});
form?.addEventListener('submit', () => {
  form.dataset.confirmLeave = 'unchanged';
});
window.addEventListener('beforeunload', (event) => {
  if (hasUnsavedChanges()) event.preventDefault();
});
