.sign-in {
  width: min(420px, 100% - 32px);
  margin: auto;
  padding: 36px 32px;
  border-radius: 22px;
}
.sign-in > :not(form) {
  justify-content: center;
  text-align: center;
}
.sign-in h1 {
  margin: 8px 0 -10px;
  font-size: 24px;
}
.sign-in h1:last-of-type:has(+ a) {
  margin-bottom: 8px;
}
.sign-in form {
  display: grid;
  gap: 16px;
  margin-top: 8px;
}

.figures {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(160px, 1fr));
  gap: 16px;
}
.figures .card {
  gap: 0;
  color: var(--muted);
}
.figures .card:hover {
  border-color: var(--accent);
}
.figures .card:first-child {
  background: linear-gradient(135deg, rgb(0 201 124 / 20%), rgb(0 201 124 / 5%));
  color: var(--text);
}
.figures strong {
  font-size: 32px;
}
.figures .urgent strong {
  color: var(--warning);
}

.comment-summary {
  color: var(--text);
  overflow-wrap: anywhere;
}
.comment-summary:hover {
  color: var(--accent);
}
.comment-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}
.comment-header a {
  margin-right: auto;
}
blockquote {
  padding: 12px 16px;
  border-radius: 12px;
  background: var(--surface-raised);
  color: var(--heading);
  font-size: 16px;
  overflow-wrap: anywhere;
}

.drop-zone {
  position: relative;
  display: flex;
  flex-direction: column;
  align-items: center;
  padding: 48px 20px;
  border: 1.5px dashed var(--input-border);
  border-radius: 16px;
  background: var(--surface);
  text-align: center;
}
.drop-zone:is(:hover, :focus-within) {
  border-color: var(--accent);
  background: var(--accent-tint);
}
/* The file input covers the zone, and receives dropped files itself. */
.drop-zone input {
  position: absolute;
  inset: 0;
  width: 100%;
  opacity: 0;
  cursor: pointer;
}
.drop-zone.compact {
  padding: 14px;
}
.drop-zone.compact .icon {
  display: none;
}

.upload-list {
  display: grid;
  gap: 8px;
  padding: 0;
  list-style: none;
}
.upload-list:not(:has(li)),
.error:empty {
  display: none;
}
.upload-list li {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 10px;
  padding: 12px 16px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--surface);
}
.upload-list li > :first-child {
  flex: 1;
  min-width: 0;
}
.upload-list .error {
  flex: 1 1 75%;
}
.upload-list li:has(.error:not(:empty)) > :first-child {
  flex-basis: 65%;
}

#picture-preview {
  max-width: 340px;
}

.checklist,
.tips {
  display: grid;
  gap: 6px;
  padding-left: 20px;
}
.checklist ::marker {
  color: var(--warning);
}
.tips ::marker {
  color: var(--accent);
}
.import-summary {
  flex-flow: row wrap;
  align-items: center;
  justify-content: space-between;
}
