.card {
  display: flex;
  flex-direction: column;
  gap: 16px;
  min-width: 0;
  padding: 20px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
}
.icon {
  flex: none;
  width: 22px;
  height: 22px;
  fill: none;
  stroke: currentColor;
  stroke-width: 1.8;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.button-row {
  display: flex;
  flex-wrap: wrap;
  gap: 10px;
}

.button,
.add-row a,
::file-selector-button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  min-height: 44px;
  padding: 0 18px;
  border: 1px solid rgb(255 255 255 / 16%);
  border-radius: 12px;
  background: var(--surface-raised);
  color: var(--heading);
  font: inherit;
  font-weight: 700;
  white-space: nowrap;
  cursor: pointer;
}
.button:hover {
  filter: brightness(1.15);
}
.button:disabled {
  opacity: 0.4;
  cursor: default;
}
.button.primary {
  border-color: var(--accent);
  background: var(--accent);
  color: var(--background);
}
.button.danger {
  margin-left: auto;
  color: var(--error);
}
.button.small {
  min-height: 36px;
  padding: 0 12px;
  border-radius: 10px;
  font-size: 13px;
}
.link {
  padding: 0;
  border: 0;
  background: none;
  color: var(--accent);
  font: inherit;
  cursor: pointer;
}

.badge,
.notice {
  --tone: var(--muted);
  background: color-mix(in srgb, var(--tone) 13%, transparent);
}
.badge {
  display: inline-block;
  padding: 3px 10px;
  border-radius: 99px;
  color: var(--tone);
  font-size: 12px;
  font-weight: 700;
  white-space: nowrap;
}
.badge:empty {
  display: none;
}
.notice {
  padding: 12px 16px;
  border: 1px solid color-mix(in srgb, var(--tone) 45%, transparent);
  border-radius: 12px;
  color: var(--heading);
  overflow-wrap: anywhere;
}
.messages {
  gap: 8px;
}
.badge-published,
.badge-ready,
.badge-active,
.notice-success {
  --tone: var(--accent);
}
.badge-draft,
.badge-grace,
.notice-warning {
  --tone: var(--warning);
}
.badge-processing,
.badge-trial,
.notice-info {
  --tone: var(--information);
}
.badge-failed,
.notice-error {
  --tone: var(--error);
}

.item {
  display: flex;
  align-items: center;
  gap: 14px;
  min-width: 0;
  overflow-wrap: anywhere;
}
a:hover .item strong {
  color: var(--accent);
}
.thumbnail,
.picture {
  aspect-ratio: 16 / 9;
  border-radius: 8px;
  background: var(--surface-raised) url('logo.svg') center / auto 40% no-repeat;
  object-fit: cover;
}
.thumbnail {
  flex: none;
  width: 88px;
}
.picture {
  width: 100%;
  border-radius: 12px;
}
.picture[src$='logo.svg'] {
  padding: 16%;
  background-image: none;
  object-fit: contain;
}
video.picture {
  background: #000;
  object-fit: contain;
}

.tabs {
  display: flex;
  align-self: start;
  gap: 4px;
  max-width: 100%;
  padding: 4px;
  overflow-x: auto;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
}
.tabs a {
  padding: 9px 18px;
  border-radius: 12px;
  color: var(--text);
  font-weight: 700;
  white-space: nowrap;
}
.tabs a[aria-current] {
  background: var(--accent);
  color: var(--background);
}
.tabs span {
  margin-left: 4px;
  font-weight: 400;
}

.empty-state {
  align-items: center;
  gap: 6px;
  padding: 56px 20px;
  text-align: center;
}
.empty-state .icon,
.drop-zone .icon {
  box-sizing: content-box;
  width: 30px;
  height: 30px;
  margin-bottom: 8px;
  padding: 16px;
  border-radius: 50%;
  background: var(--accent-tint);
  color: var(--accent);
}

progress {
  width: 100%;
  height: 6px;
  overflow: hidden;
  border: 0;
  border-radius: 3px;
  background: var(--border);
  appearance: none;
}
progress::-webkit-progress-bar {
  background: none;
}
progress::-webkit-progress-value {
  background: var(--accent);
}
progress::-moz-progress-bar {
  background: var(--accent);
}
