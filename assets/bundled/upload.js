/* eslint-env browser */

const CODE_HEADER = 'X-Transfer-Code';
const CODE_LENGTH = 6;
const CODE_ERRORS = ['wrong-code', 'locked'];
/** Sending the same file again cannot help after these. */
const PERMANENT_ERRORS = ['unreadable', 'no-audio', 'too-long', 'too-large'];
const LIST_TIMEOUT_MS = 10000;

const { language, texts, fileErrors } = await (await fetch('/texts.json')).json();
const getElement = id => document.getElementById(id);
const codeInput = getElement('code');
const dropZone = getElement('drop-zone');
const fileInput = getElement('file-input');

let acceptedCode = '';
/** Files are sent one at a time, in the order in which they were added. */
let lastUpload = Promise.resolve();
let unfinishedCount = 0;

function getErrorText(error) {
  return texts.errors[error] ?? fileErrors[error] ?? texts.errors.unreachable;
}

function formatByteCount(byteCount) {
  const units = [
    ['gigabyte', 1e9],
    ['megabyte', 1e6],
    ['kilobyte', 1e3],
  ];
  const [unit, scale] = units.find(([, minimum]) => byteCount >= minimum) ?? units[2];
  const options = { style: 'unit', unit, maximumFractionDigits: 1 };
  return (byteCount / scale).toLocaleString(language, options);
}

/** An empty `code` shows the code form, and any other the drop zone. */
function setAcceptedCode(code, error) {
  acceptedCode = code;
  getElement('code-form').hidden = Boolean(code);
  getElement('connected-badge').hidden = dropZone.hidden = !code;
  getElement('code-error').textContent = error ? getErrorText(error) : '';
  codeInput.value = '';
  (code ? getElement('choose') : codeInput).focus();
}

/** Resolves to the server's response, which has an `error` after a failure. */
async function fetchFileList(code) {
  const options = {
    headers: { [CODE_HEADER]: code },
    signal: AbortSignal.timeout(LIST_TIMEOUT_MS),
  };
  try {
    return await (await fetch('/files', options)).json();
  } catch {
    return { error: 'unreachable' };
  }
}

/** Uses XMLHttpRequest, because fetch does not report upload progress. */
function postFile(file, signal, onProgress) {
  return new Promise(resolve => {
    const request = new XMLHttpRequest();
    const form = new FormData();
    form.append('file', file);
    request.open('POST', '/upload');
    request.setRequestHeader(CODE_HEADER, acceptedCode);
    request.responseType = 'json';
    request.upload.onprogress = ({ loaded, total }) => onProgress(loaded / total);
    request.onloadend = () => resolve(request.response ?? { error: 'unreachable' });
    signal.addEventListener('abort', () => request.abort());
    request.send(form);
  });
}

/** Checks the limits first, because a browser sends the whole body before it reads a refusal. */
async function uploadFile(file, signal, onProgress) {
  const list = await fetchFileList(acceptedCode);
  if (list.error) return list;
  if (signal.aborted) return { error: 'cancelled' };
  if (file.size > list.maxByteCount) return { error: 'too-large' };
  if (file.size > list.availableByteCount) return { error: 'storage-full' };
  return postFile(file, signal, onProgress);
}

function createRow(name) {
  const row = getElement('file-row').content.firstElementChild.cloneNode(true);
  row.querySelector('.name').textContent = name;
  row.querySelector('progress').setAttribute('aria-label', name);
  getElement('file-list').append(row);
  getElement('file-section').hidden = false;
  return row;
}

/** `action` is the row's button, as `{ label, onClick }`. */
function updateRow(row, status, detail, action) {
  row.className = status;
  const detailElement = row.querySelector('.detail');
  detailElement.setAttribute('aria-live', status === 'sending' ? 'off' : 'polite');
  detailElement.textContent = detail;
  const button = row.querySelector('button');
  button.hidden = !action;
  button.textContent = action?.label;
  button.onclick = action?.onClick;
}

function showResult(row, byteCount, error, retryUpload) {
  if (!error) {
    updateRow(row, 'sent', `${formatByteCount(byteCount)} · ${texts.sent}`);
    return;
  }
  const canRetry = retryUpload && !PERMANENT_ERRORS.includes(error);
  const action = canRetry ? { label: texts.retry, onClick: retryUpload } : undefined;
  updateRow(row, 'failed', getErrorText(error), action);
  if (acceptedCode && CODE_ERRORS.includes(error)) setAcceptedCode('', error);
}

function queueFile(file, row = createRow(file.name)) {
  const controller = new AbortController();
  const { signal } = controller;
  const cancelAction = { label: texts.cancel, onClick: () => controller.abort() };
  const finishRow = error => showResult(row, file.size, error, () => queueFile(file, row));

  function showProgress(fraction) {
    const sentSize = formatByteCount(fraction * file.size);
    updateRow(
      row,
      'sending',
      `${sentSize} ${texts.of} ${formatByteCount(file.size)}`,
      cancelAction,
    );
    row.querySelector('progress').value = fraction;
  }

  signal.addEventListener('abort', () => finishRow('cancelled'));
  updateRow(row, 'waiting', `${formatByteCount(file.size)} · ${texts.waiting}`, cancelAction);
  row.scrollIntoView({ block: 'nearest' });
  unfinishedCount++;
  lastUpload = lastUpload.then(async () => {
    const { error } = await uploadFile(file, signal, showProgress);
    if (!signal.aborted) finishRow(error);
    unfinishedCount--;
  });
}

async function submitCode(event) {
  event.preventDefault();
  const button = getElement('connect');
  if (button.disabled) return;
  const code = codeInput.value;
  button.disabled = true;
  const { error, files = [] } = await fetchFileList(code);
  button.disabled = false;
  setAcceptedCode(error ? '' : code, error);
  if (!getElement('file-section').hidden) return;
  for (const file of files.filter(({ status }) => status !== 'receiving')) {
    showResult(createRow(file.name), file.byteCount, file.error);
  }
}

function queueFiles(files) {
  if (acceptedCode) Array.from(files).forEach(file => queueFile(file));
}

getElement('code-form').addEventListener('submit', submitCode);
codeInput.addEventListener('input', () => {
  codeInput.value = codeInput.value.replace(/\D/g, '').slice(0, CODE_LENGTH);
  if (codeInput.value.length === CODE_LENGTH) codeInput.form.requestSubmit();
});
getElement('choose').addEventListener('click', () => fileInput.click());
fileInput.addEventListener('change', () => {
  queueFiles(fileInput.files);
  fileInput.value = '';
});

// The whole window takes drops. Otherwise a near miss would make the browser open the file.
window.addEventListener('dragover', event => {
  event.preventDefault();
  event.dataTransfer.dropEffect = acceptedCode ? 'copy' : 'none';
  dropZone.classList.add('dragging');
});
window.addEventListener('dragleave', () => dropZone.classList.remove('dragging'));
window.addEventListener('drop', event => {
  event.preventDefault();
  dropZone.classList.remove('dragging');
  queueFiles(event.dataTransfer.files);
});
window.addEventListener('beforeunload', event => {
  if (unfinishedCount > 0) event.preventDefault();
});

document.documentElement.lang = language;
for (const element of document.querySelectorAll('[data-text]')) {
  element.textContent = texts[element.dataset.text];
}
setAcceptedCode('');
