input:not([type='checkbox'], [type='radio'], [type='file']),
select,
textarea {
  width: 100%;
  min-height: 44px;
  padding: 9px 12px;
  border: 1px solid var(--input-border);
  border-radius: 12px;
  background: var(--background);
  color: var(--heading);
  font: inherit;
}
:is(input, select, textarea):focus-visible {
  outline-offset: -1px;
}
:is(input, select, textarea)[aria-invalid='true'] {
  border-color: var(--error) !important;
}
textarea {
  resize: vertical;
}
.field textarea {
  min-height: 96px;
  field-sizing: content;
}
select {
  padding-right: 36px;
  background: var(--background) url('chevron.svg') right 12px center / 16px no-repeat;
  appearance: none;
}
::placeholder {
  color: var(--muted);
}
input[type='checkbox'],
input[type='radio'] {
  flex: none;
  width: 18px;
  height: 18px;
  vertical-align: middle;
}
input[type='file'] {
  max-width: 100%;
  color: var(--muted);
  font: inherit;
}
::file-selector-button {
  margin-right: 12px;
}
#id_met,
input[type='date'] {
  max-width: 200px;
}

.field-row {
  display: flex;
  flex-wrap: wrap;
  gap: 16px;
}
.field {
  display: flex;
  flex-direction: column;
  gap: 6px;
  min-width: 0;
}
.field-row > .field {
  flex: 1 1 200px;
}
.label {
  color: var(--heading);
  font-size: 13px;
  font-weight: 600;
}
.help {
  color: var(--muted);
  font-size: 13px;
}
.help ul {
  padding-left: 18px;
}
.errorlist,
.error {
  padding: 0;
  color: var(--error);
  font-size: 13px;
  list-style: none;
}
.choices > div {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.choice,
.choices label {
  display: flex;
  align-items: center;
  gap: 8px;
  cursor: pointer;
}
.choices label {
  min-height: 44px;
  padding: 0 18px 0 14px;
  border: 1px solid rgb(255 255 255 / 16%);
  border-radius: 99px;
  font-weight: 600;
}
.choices label:has(:checked) {
  border-color: var(--accent);
  background: var(--accent-tint);
  color: var(--heading);
}

.submit-bar {
  position: sticky;
  bottom: 12px;
  z-index: 1;
  padding: 12px;
  border: 1px solid rgb(255 255 255 / 12%);
  border-radius: 20px;
  background: var(--surface);
  box-shadow: 0 8px 32px rgb(0 0 0 / 60%);
}

/* The chapters table: markup of the admin's tabular inline. */
.inline-group fieldset {
  min-width: 0;
  padding: 20px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
}
.inline-group h2 {
  margin-bottom: 8px;
}
.inline-group :is(th, td) {
  padding: 4px 8px 4px 0;
  vertical-align: bottom;
  border: 0;
}
.inline-group :is(.original, .empty-form) {
  display: none;
}
.inline-group .column-start_sec {
  width: 84px;
}
.inline-group .column-exercise_name {
  width: 30%;
}
.inline-group .delete {
  width: 56px;
  padding-right: 0;
  vertical-align: middle;
  text-align: center;
}
.inline-group .add-row td {
  padding-top: 10px;
}
.inline-deletelink {
  color: var(--error);
  font-size: 13px;
}
