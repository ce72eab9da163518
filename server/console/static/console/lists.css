.toolbar {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}
.toolbar form {
  flex: 1 1 280px;
  max-width: 380px;
}
.filter {
  position: relative;
}
.filter summary {
  padding: 10px 16px;
  border: 1px solid rgb(255 255 255 / 16%);
  border-radius: 99px;
  background: var(--surface);
  font-weight: 600;
  list-style: none;
  cursor: pointer;
}
.filter summary::after {
  content: '▾';
  margin-left: 8px;
  color: var(--muted);
}
.filter.active summary {
  border-color: var(--accent);
  background: var(--accent-tint);
  color: var(--accent);
}
.filter div {
  position: absolute;
  z-index: 2;
  min-width: 170px;
  max-height: 60vh;
  margin-top: 6px;
  padding: 6px;
  overflow-y: auto;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--surface-raised);
  box-shadow: 0 12px 32px rgb(0 0 0 / 60%);
}
.filter a {
  display: block;
  padding: 8px 12px;
  border-radius: 8px;
  color: var(--text);
  white-space: nowrap;
}
.filter a:is(:hover, [aria-current]) {
  background: var(--accent-tint);
  color: var(--accent);
}

.table-card {
  gap: 0;
  padding: 0;
  overflow: hidden;
}
.results {
  overflow-x: auto;
}
table {
  width: 100%;
  border-collapse: collapse;
}
th,
td {
  padding: 10px 16px;
  border-top: 1px solid var(--border);
  text-align: left;
}
thead th {
  border-top: 0;
  color: var(--muted);
  font-size: 13px;
  font-weight: 600;
  white-space: nowrap;
}
thead a {
  color: inherit;
}
tbody th,
tbody th a {
  color: var(--heading);
  font-weight: 600;
}
#result_list tbody tr:hover {
  background: var(--surface-raised);
}
#result_list tbody tr.selected {
  background: var(--accent-tint);
}
#result_list .field-render_title {
  min-width: 280px;
}
.action-checkbox,
.action-checkbox-column {
  width: 36px;
  padding-right: 0;
}
.sortoptions {
  display: none;
}
th.sorted.ascending a::after {
  content: ' ↑';
}
th.sorted.descending a::after {
  content: ' ↓';
}

.actions {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 10px;
  padding: 12px 16px;
  border-bottom: 1px solid var(--border);
  color: var(--muted);
  font-size: 13px;
}
.paginator {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
  padding: 12px 16px;
  border-top: 1px solid var(--border);
  color: var(--muted);
}
.paginator a,
.this-page {
  padding: 6px 12px;
  border-radius: 8px;
  background: var(--surface-raised);
  color: var(--text);
  text-decoration: none;
}
.this-page {
  background: var(--accent);
  color: var(--background);
  font-weight: 700;
}

.report :is(th, td) {
  vertical-align: top;
}
.report tbody th {
  width: 22%;
}
.report td:nth-last-child(-n + 2):not(:only-of-type) {
  width: 32%;
}
.report td {
  min-width: 130px;
  overflow-wrap: anywhere;
}
