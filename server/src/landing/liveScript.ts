/**
 * Inlined in a plan's page and allowed by its hash. It renders nothing itself: it asks for the
 * page's version, and after a change replaces the `data-live` regions with the server's. A
 * `data-live="action"` region is replaced only after the user's own action.
 */
export const LIVE_SCRIPT = `
const POLL_INTERVAL_MS = 2500;
const REQUEST_TIMEOUT_MS = 15000;
const main = document.querySelector('main');
const readPosition = main.querySelector('[data-read]')?.dataset.read ?? '';
let pageUrl = location.href;
let queue = Promise.resolve();
document.body.classList.add('scripted');

function sendRequest(url, options) {
  const controller = new AbortController();
  setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  return fetch(url, {...options, signal: controller.signal});
}
function isBeingEdited(region) {
  return region.querySelector('.sheet:target, .sheet.open, select:focus, details[open]') ||
    [...region.querySelectorAll('textarea, input:not([type=hidden])')].some(field => field.value);
}
async function showResponse(response, isUserAction) {
  const page = new DOMParser().parseFromString(await response.text(), 'text/html');
  const getRegions = root => [...root.querySelectorAll('[data-live]')];
  const getLayout = root => getRegions(root).map(region => region.id).join();
  if (getLayout(page) !== getLayout(main) || !page.getElementById('chat')) {
    if (!isUserAction && isBeingEdited(main)) return;
    main.replaceChildren(...page.querySelector('main').childNodes);
    document.body.className = page.body.className + ' scripted';
  } else {
    for (const region of getRegions(main)) {
      const next = page.getElementById(region.id);
      const isKept = !isUserAction && (region.dataset.live === 'action' || isBeingEdited(region));
      if (!isKept && !region.isEqualNode(next)) region.replaceWith(next);
    }
  }
  if (isUserAction) main.querySelector('[role=alert]')?.scrollIntoView({block: 'nearest'});
}
async function loadPage(isUserAction) {
  const url = new URL(pageUrl);
  url.searchParams.set('read', readPosition);
  const response = await sendRequest(url);
  if (response.status >= 429) throw new Error('Page request failed with status ' + response.status);
  await showResponse(response, isUserAction);
}
function enqueue(task, isUserAction) {
  const setOffline = isOffline => document.body.classList.toggle('offline', isOffline);
  queue = queue.then(task).then(() => setOffline(false), () => isUserAction && setOffline(true));
  return queue;
}
async function synchronizePage() {
  const {version, url} = main.querySelector('#version')?.dataset ?? {};
  if (document.hidden || !url) return;
  const response = await sendRequest(url);
  if (response.status >= 429) throw new Error('Version request failed with status ' + response.status);
  if ((await response.text()) !== version) await loadPage(false);
  const form = main.querySelector('.mark-read')?.form;
  if (!form || main.querySelector('.scroller').getBoundingClientRect().bottom > innerHeight) return;
  await sendRequest(form.action, {method: 'POST', body: new URLSearchParams(new FormData(form)), redirect: 'manual'});
  form.remove();
}
function poll() {
  setTimeout(() => enqueue(synchronizePage, false).then(poll), POLL_INTERVAL_MS);
}
poll();

main.addEventListener('click', event => {
  const link = event.target.closest('a[data-inline]');
  if (!link) return;
  event.preventDefault();
  if (link.hash === '#composer') main.querySelector('[name=text]').focus();
  enqueue(() => {
    pageUrl = link.href;
    return loadPage(true);
  }, true);
});
main.addEventListener('submit', event => {
  const {target: form, submitter} = event;
  if (!form.closest('#chat') || !submitter) return;
  event.preventDefault();
  const body = new URLSearchParams(new FormData(form));
  if (submitter.name) body.set(submitter.name, submitter.value);
  const input = form.elements.text;
  input?.focus();
  enqueue(async () => {
    const response = await sendRequest(form.action, {method: 'POST', body});
    if (response.status >= 429) throw new Error('Form request failed with status ' + response.status);
    if (response.ok) pageUrl = response.url;
    if (response.ok && input) input.value = input.value.replace(body.get('text'), '');
    await showResponse(response, true);
    if (input) main.querySelector('.scroller')?.scrollTo(0, 0);
  }, true);
});
`;
