// Sends the chosen videos one at a time, and polls the list of uploads while any is processing.

import { hasUnsavedChanges } from './unsaved-changes.js';

const POLL_INTERVAL_MS = 2000;
const CONNECTION_MESSAGE = 'The upload did not get through. Check your connection, then retry.';
const SIGNED_OUT_MESSAGE = 'You are signed out. Reload the page and sign in again.';

const uploader = document.getElementById('uploader');
const { uploadUrl, listUrl, sessionId, csrfToken, maxBytes, tooLargeMessage } = uploader.dataset;
const fileInput = uploader.querySelector('input[type=file]');
const transferList = document.getElementById('transfers');
const uploadList = document.getElementById('uploads');

let transferQueue = Promise.resolve();
let pendingTransferCount = 0;
let pollTimer;
let listHtml = '';

/** Resolves with null on success, or with `{ message, canRetry }`. */
function sendFile(file, onProgress) {
  if (file.size > Number(maxBytes)) return { message: tooLargeMessage, canRetry: false };
  // XMLHttpRequest, because fetch reports no upload progress.
  return new Promise((resolve) => {
    const request = new XMLHttpRequest();
    const parameters = new URLSearchParams({ name: file.name, session: sessionId });
    request.open('PUT', `${uploadUrl}?${parameters}`);
    request.responseType = 'json';
    request.setRequestHeader('X-CSRFToken', csrfToken);
    request.upload.addEventListener('progress', (event) => onProgress(event.loaded / event.total));
    request.addEventListener('loadend', () => resolve(readFailure(request)));
    request.send(file);
  });
}

function readFailure({ status, response }) {
  if (status === 201) return null;
  if (status === 400 && response) return { message: response.message, canRetry: false };
  if (status === 200 || status === 403) return { message: SIGNED_OUT_MESSAGE, canRetry: false };
  return { message: CONNECTION_MESSAGE, canRetry: true };
}

function enqueueTransfer(file) {
  const template = document.getElementById('transfer-template');
  const row = template.content.firstElementChild.cloneNode(true);
  row.querySelector('strong').textContent = file.name;
  row.querySelector('button').addEventListener('click', () => {
    row.remove();
    enqueueTransfer(file);
  });
  transferList.append(row);
  pendingTransferCount += 1;
  transferQueue = transferQueue.then(() => runTransfer(file, row));
}

async function runTransfer(file, row) {
  const badge = row.querySelector('.badge');
  const progress = row.querySelector('progress');
  badge.classList.add('badge-processing');
  const failure = await sendFile(file, (fraction) => {
    progress.value = fraction;
    badge.textContent = `Uploading ${Math.floor(fraction * 100)}%`;
  });
  pendingTransferCount -= 1;
  if (failure) {
    badge.classList.add('badge-failed');
    badge.textContent = failure.canRetry ? 'Interrupted' : 'Refused';
    progress.remove();
    row.querySelector('.error').textContent = failure.message;
    row.querySelector('button').hidden = !failure.canRetry;
  } else {
    await refreshList();
    row.remove();
  }
}

function isProcessing() {
  return uploadList.querySelector('[data-status=processing]') !== null;
}

async function fetchListHtml() {
  try {
    const parameters = new URLSearchParams({ fragment: '1', session: sessionId });
    const response = await fetch(`${listUrl}?${parameters}`, { redirect: 'error' });
    return response.ok ? await response.text() : null;
  } catch {
    return null;
  }
}

async function refreshList() {
  const wasProcessing = isProcessing();
  const html = await fetchListHtml();
  if (html !== null && html !== listHtml) {
    listHtml = html;
    uploadList.innerHTML = html;
  }
  clearTimeout(pollTimer);
  if (html === null || isProcessing()) {
    pollTimer = setTimeout(refreshList, POLL_INTERVAL_MS);
  } else if (wasProcessing && sessionId && pendingTransferCount === 0 && !hasUnsavedChanges()) {
    // The session's page has a new video to preview.
    window.location.reload();
  }
}

fileInput.addEventListener('change', () => {
  [...fileInput.files].forEach(enqueueTransfer);
  fileInput.value = '';
});

uploadList.addEventListener('click', async (event) => {
  const { retryUrl } = event.target.dataset;
  if (!retryUrl) return;
  await fetch(retryUrl, { method: 'POST', headers: { 'X-CSRFToken': csrfToken } });
  await refreshList();
});

window.addEventListener('beforeunload', (event) => {
  if (pendingTransferCount > 0) event.preventDefault();
});

refreshList();
