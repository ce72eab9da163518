.week-tabs {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}
.week-tabs .button {
  min-width: 40px;
  padding: 0 6px;
}
.week-tabs [aria-pressed='true'] {
  border-color: var(--accent);
  background: var(--accent);
  color: var(--background);
}

.weeks {
  position: relative;
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 10px;
  max-height: 62vh;
  overflow-y: auto;
}
.week {
  padding: 12px;
  border: 1px solid var(--border);
  border-radius: 12px;
}
.week.selected {
  border-color: var(--accent);
}
.week header {
  display: flex;
  align-items: center;
  gap: 6px;
  margin-bottom: 6px;
}
.week h3 {
  margin-right: auto;
  color: var(--heading);
  font-size: 16px;
}
.week ul,
.library ul {
  padding: 0;
  list-style: none;
}
.week ul:empty::before {
  content: 'No sessions yet.';
  color: var(--muted);
}

.session-row {
  display: flex;
  align-items: center;
  gap: 6px;
  padding: 5px;
  border-radius: 10px;
}
.session-row:hover {
  background: var(--surface-raised);
}
.session-row[draggable='true'] {
  cursor: grab;
}
.session-row .item {
  flex: 1;
  gap: 10px;
}
.session-row .thumbnail {
  width: 68px;
}
.week .session-row .button {
  width: 36px;
  padding: 0;
}

.library {
  gap: 10px;
}
.library ul {
  max-height: 70vh;
  margin: 0 -5px;
  overflow-y: auto;
}
.session-row .item > span {
  min-width: 0;
}
.session-row small {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
