import type {PermissionName} from '../../fakes/FakeDevice';

const QUESTIONS: Record<PermissionName, string> = {
  location: 'Allow “Nowish” to use your location?',
  notifications: 'Allow “Nowish” to send you notifications?',
};

/** Shows the system's permission dialog over the app. */
export function showPermissionPrompt(permissionName: PermissionName): Promise<boolean> {
  const dialog = document.createElement('dialog');
  dialog.className = 'permission-prompt';
  dialog.ariaLabel = QUESTIONS[permissionName];
  dialog.innerHTML = `
    <p>${QUESTIONS[permissionName]}</p>
    <form method="dialog"><button>Don’t allow</button><button value="allow">Allow</button></form>`;
  document.body.append(dialog);
  dialog.showModal();
  return new Promise(resolve => {
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve(dialog.returnValue === 'allow');
    });
  });
}
