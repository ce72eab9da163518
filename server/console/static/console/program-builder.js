// Edits the form's hidden `weeks` field: a list of weeks, each a list of session ids.

const MAX_RESULT_COUNT = 40;

const getElement = (id) => document.getElementById(id);
const weeksInput = getElement('id_weeks');
const searchInput = getElement('library-search');
const maxWeekCount = Number(getElement('program-builder').dataset.maxWeek);
const library = JSON.parse(getElement('library-data').textContent);
const sessionsById = new Map(library.map((session) => [session.id, session]));

const weeks = (JSON.parse(weeksInput.value) ?? []).map((sessionIds) =>
  sessionIds.filter((id) => sessionsById.has(id)),
);
if (weeks.length === 0) weeks.push([]);
let selectedWeekIndex = 0;

function normalizeText(text) {
  return text.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase();
}

function createElement(tagName, properties = {}, children = []) {
  const element = Object.assign(document.createElement(tagName), properties);
  element.append(...children);
  return element;
}

function createButton({ id, text, label = text, isDisabled = false, onClick }) {
  return createElement('button', {
    id,
    type: 'button',
    className: 'button small',
    textContent: text,
    title: label,
    ariaLabel: label,
    disabled: isDisabled,
    onclick: onClick,
  });
}

function createSessionRow(session, buttons) {
  const row = getElement('session-template').content.firstElementChild.cloneNode(true);
  if (session.thumbUrl) row.querySelector('img').src = session.thumbUrl;
  row.querySelector('strong').textContent = session.title;
  row.querySelector('.badge').textContent = session.warning;
  row.querySelector('small').textContent = session.detail;
  row.draggable = true;
  row.ondragstart = (event) => event.dataTransfer.setData('text/plain', session.id);
  row.append(...buttons);
  return row;
}

function acceptDrops(element, weekIndex, position) {
  element.ondragover = (event) => event.preventDefault();
  element.ondrop = (event) => {
    event.preventDefault();
    event.stopPropagation();
    const sessionId = event.dataTransfer.getData('text/plain');
    if (sessionsById.has(sessionId)) moveSession(sessionId, weekIndex, position);
  };
}

function removeSession(sessionId) {
  weeks.forEach((sessionIds, index) => {
    weeks[index] = sessionIds.filter((id) => id !== sessionId);
  });
}

/** Adds the session to the week, or moves it there. It goes last when `position` is Infinity. */
function moveSession(sessionId, weekIndex, position = Infinity) {
  removeSession(sessionId);
  weeks[weekIndex].splice(position, 0, sessionId);
  commitChange();
}

function createEntryRow(sessionId, weekIndex, position) {
  const session = sessionsById.get(sessionId);
  const isFirst = position === 0;
  const isLast = position === weeks[weekIndex].length - 1;
  const row = createSessionRow(session, [
    createButton({
      id: `up-${sessionId}`,
      text: '↑',
      label: `Move ${session.title} earlier`,
      isDisabled: isFirst && weekIndex === 0,
      onClick: () =>
        isFirst
          ? moveSession(sessionId, weekIndex - 1)
          : moveSession(sessionId, weekIndex, position - 1),
    }),
    createButton({
      id: `down-${sessionId}`,
      text: '↓',
      label: `Move ${session.title} later`,
      isDisabled: isLast && weekIndex === weeks.length - 1,
      onClick: () =>
        isLast
          ? moveSession(sessionId, weekIndex + 1, 0)
          : moveSession(sessionId, weekIndex, position + 1),
    }),
    createButton({
      id: `remove-${sessionId}`,
      text: '✕',
      label: `Remove ${session.title}`,
      onClick: () => {
        removeSession(sessionId);
        commitChange();
      },
    }),
  ]);
  acceptDrops(row, weekIndex, position);
  return row;
}

function createWeek(sessionIds, weekIndex) {
  const header = createElement('header', {}, [
    createElement('h3', { textContent: `Week ${weekIndex + 1}` }),
  ]);
  if (sessionIds.length === 0 && weeks.length > 1) {
    const onClick = () => deleteWeek(weekIndex);
    header.append(createButton({ id: `delete-week-${weekIndex}`, text: 'Delete week', onClick }));
  }
  const rows = sessionIds.map((id, position) => createEntryRow(id, weekIndex, position));
  const week = createElement('section', { className: 'week' }, [
    header,
    createElement('ul', {}, rows),
  ]);
  week.onclick = (event) => event.target.closest('button') || selectWeek(weekIndex);
  acceptDrops(week, weekIndex, Infinity);
  return week;
}

function createWeekTab(_, weekIndex) {
  const tab = createButton({
    id: `week-tab-${weekIndex}`,
    text: String(weekIndex + 1),
    label: `Week ${weekIndex + 1}`,
    onClick: () => scrollToWeek(weekIndex),
  });
  acceptDrops(tab, weekIndex, Infinity);
  return tab;
}

function deleteWeek(weekIndex) {
  weeks.splice(weekIndex, 1);
  selectedWeekIndex = Math.min(selectedWeekIndex, weeks.length - 1);
  commitChange();
}

function selectWeek(weekIndex) {
  selectedWeekIndex = weekIndex;
  weeks.forEach((_, index) => {
    getElement('weeks').children[index].classList.toggle('selected', index === weekIndex);
    getElement('week-tabs').children[index].ariaPressed = String(index === weekIndex);
  });
  getElement('library-heading').textContent = `Add to week ${weekIndex + 1}`;
}

function scrollToWeek(weekIndex) {
  selectWeek(weekIndex);
  getElement('weeks').scrollTop = getElement('weeks').children[weekIndex].offsetTop;
}

function renderLibrary() {
  const usedIds = new Set(weeks.flat());
  const words = normalizeText(searchInput.value).split(/\s+/);
  const matches = library.filter(({ id, title, detail }) => {
    const text = normalizeText(`${title} ${detail}`);
    return !usedIds.has(id) && words.every((word) => text.includes(word));
  });
  const rows = matches.slice(0, MAX_RESULT_COUNT).map((session, index) =>
    createSessionRow(session, [
      createButton({
        id: `add-result-${index}`,
        text: 'Add',
        label: `Add ${session.title}`,
        onClick: () => moveSession(session.id, selectedWeekIndex),
      }),
    ]),
  );
  getElement('library-results').replaceChildren(...rows);
  getElement('library-count').textContent = matches.length
    ? `Showing ${rows.length} of ${matches.length} not yet in this program`
    : 'No other session matches.';
}

function renderBuilder() {
  const focusedId = document.activeElement.id;
  weeksInput.value = JSON.stringify(weeks);
  getElement('week-tabs').replaceChildren(...weeks.map(createWeekTab));
  getElement('weeks').replaceChildren(...weeks.map(createWeek));
  getElement('add-week').disabled = weeks.length >= maxWeekCount;
  selectWeek(selectedWeekIndex);
  renderLibrary();
  getElement(focusedId)?.focus();
}

function commitChange() {
  renderBuilder();
  weeksInput.dispatchEvent(new Event('input', { bubbles: true }));
}

getElement('add-week').addEventListener('click', () => {
  weeks.push([]);
  commitChange();
  scrollToWeek(weeks.length - 1);
});
searchInput.addEventListener('input', renderLibrary);
searchInput.addEventListener('keydown', (event) => {
  // Enter would submit the program's form.
  if (event.key === 'Enter') event.preventDefault();
});

renderBuilder();
