:root {
  color-scheme: dark;
  /* Keeps a focused field clear of the sticky submit bar. */
  scroll-padding-bottom: 96px;
  --background: #0a0f1a;
  --surface: #131922;
  --surface-raised: #1b2330;
  --border: rgb(255 255 255 / 9%);
  --input-border: rgb(255 255 255 / 35%);
  --accent: #00c97c;
  --accent-tint: rgb(0 201 124 / 12%);
  --heading: #fff;
  --text: #d1d5db;
  --muted: #9da8b6;
  --error: #f87171;
  --warning: #f59e0b;
  --information: #60a5fa;
}

* {
  box-sizing: border-box;
  margin: 0;
}
[hidden],
.hidden {
  display: none !important;
}
:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

body {
  display: flex;
  min-height: 100vh;
  background: linear-gradient(135deg, var(--background), #0f1419, #020617) fixed var(--background);
  color: var(--text);
  font:
    15px/1.5 Figtree,
    'Avenir Next',
    system-ui,
    sans-serif;
  accent-color: var(--accent);
}

h1,
h2,
strong {
  color: var(--heading);
  overflow-wrap: anywhere;
}
h1 {
  font-size: 28px;
  line-height: 1.2;
}
h2 {
  font-size: 18px;
}
a {
  color: var(--accent);
  text-decoration: none;
}
p a,
li a:not([class]):not(:has(.item)) {
  text-decoration: underline;
}
small {
  display: block;
  color: var(--muted);
  font-size: 13px;
  font-weight: 400;
}
.muted {
  color: var(--muted);
  overflow-wrap: anywhere;
}
.skip-link:not(:focus) {
  position: absolute;
  translate: 0 -200%;
}

.sidebar {
  position: sticky;
  top: 0;
  display: flex;
  flex: 0 0 232px;
  flex-direction: column;
  gap: 28px;
  height: 100vh;
  padding: 28px 16px 20px;
  border-right: 1px solid var(--border);
}

.brand {
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 0 10px;
  color: var(--heading);
  font-size: 22px;
  font-weight: 700;
}
.brand img {
  width: 30px;
}
/* A popover on a phone. On a wider screen these rules show it in the sidebar. */
.menu {
  position: static;
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 20px;
  width: auto;
  height: auto;
  padding: 2px;
  border: 0;
  background: none;
  color: inherit;
}
.sidebar .menu-button {
  display: none;
}
.sidebar nav {
  display: grid;
  gap: 4px;
}
.sidebar nav a {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 11px 12px;
  border-radius: 12px;
  color: var(--text);
  font-weight: 600;
  white-space: nowrap;
}
.sidebar nav a:hover {
  background: var(--surface);
}
.sidebar nav a[aria-current] {
  background: var(--accent-tint);
  color: var(--accent);
}
.account {
  display: grid;
  gap: 6px;
  margin-top: auto;
  padding: 0 12px;
  font-size: 13px;
}

#content {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 20px;
  min-width: 0;
  max-width: 1320px;
  padding: 28px 36px;
}
.page-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px;
  min-height: 44px;
}
.page-header .button-row {
  margin-left: auto;
}
.back-link {
  margin-bottom: -14px;
  font-weight: 600;
}
.stack,
.messages {
  display: flex;
  flex-direction: column;
  gap: 16px;
  min-width: 0;
}
.narrow {
  max-width: 620px;
}
.medium {
  max-width: 860px;
}
.columns,
.with-aside {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  align-items: start;
  gap: 16px;
}
.with-aside {
  grid-template-columns: minmax(0, 1fr) 380px;
}

/* The video stays in view while a coach times the chapters. */
@media (width >= 1150px) {
  .with-aside > aside {
    position: sticky;
    top: 16px;
    max-height: calc(100vh - 32px);
    overflow-y: auto;
  }
}

@media (width < 1150px) {
  .columns,
  .with-aside {
    grid-template-columns: minmax(0, 1fr);
  }
  .with-aside > aside {
    order: -1;
  }
}
