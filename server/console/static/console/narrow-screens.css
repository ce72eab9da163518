/* Overrides for phones. Loaded last. */
@media (width < 760px) {
  body {
    flex-direction: column;
  }
  h1 {
    font-size: 24px;
  }
  #content {
    padding: 16px;
  }
  :is(section, article).card,
  .figures .card,
  .inline-group fieldset {
    padding: 16px;
  }

  .sidebar {
    position: static;
    flex: none;
    flex-direction: row;
    justify-content: space-between;
    height: auto;
    padding: 10px 16px 10px 6px;
    border-right: 0;
    border-bottom: 1px solid var(--border);
  }
  .sidebar .menu-button {
    display: inline-flex;
  }
  .menu {
    position: fixed;
    inset: 70px 12px auto;
    max-height: calc(100dvh - 82px);
    padding: 12px 12px 20px;
    border: 1px solid var(--border);
    border-radius: 16px;
    background: var(--surface-raised);
  }
  .menu:not(:popover-open) {
    display: none;
  }
  .menu::backdrop {
    background: rgb(0 0 0 / 50%);
  }
  .account {
    gap: 16px;
    font-size: 15px;
  }

  .figures {
    grid-template-columns: 1fr 1fr;
    gap: 10px;
  }
  .figures .card:first-child {
    grid-column: span 2;
  }
  .tabs {
    align-self: stretch;
  }
  .tabs a {
    flex: 1;
    padding: 12px 6px;
    font-size: 13px;
    text-align: center;
  }
  .submit-bar {
    gap: 6px;
    padding: 8px;
  }
  .submit-bar .button {
    flex: 1 1 auto;
    padding: 0 10px;
    font-size: 14px;
  }
  .upload-list li > a:first-child {
    flex-basis: 100%;
  }
  .upload-list .button {
    margin-left: auto;
  }

  /* A filter's options span the toolbar, so they never leave the screen. */
  .toolbar {
    position: relative;
  }
  .filter {
    position: static;
  }
  .filter div {
    inset-inline: 0;
  }

  /* Each table row becomes a title with its other cells under it. */
  :is(#result_list, .report, .inline-group table),
  :is(#result_list, .report, .inline-group) :is(thead, tbody) {
    display: block;
  }
  :is(#result_list, .report, .inline-group) tr {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: 6px 12px;
  }
  :is(#result_list, .report) tr {
    padding: 12px 16px;
  }
  :is(#result_list, .report) tbody tr {
    border-top: 1px solid var(--border);
  }
  :is(#result_list, .report) tr > :is(th, td) {
    min-width: 0;
    padding: 0;
    border: 0;
  }
  #result_list .field-render_title {
    min-width: 0;
  }
  #result_list tbody th {
    flex: 1 0 calc(100% - 48px);
    overflow-wrap: anywhere;
  }
  #result_list tbody th:first-child,
  .report tbody th {
    flex-basis: 100%;
  }
  #result_list td {
    color: var(--muted);
    font-size: 13px;
  }
  #result_list .action-checkbox + th + td {
    margin-left: 36px;
  }
  #result_list :is(.action-checkbox, .action-checkbox-column) {
    width: 24px;
  }
  #result_list :is(.field-schedule, .column-schedule, .field-get_join_date, .column-get_join_date),
  .report thead,
  .inline-group thead {
    display: none !important;
  }
  .report tr > td {
    flex: 1 0 100%;
  }
  .report .muted + td::before {
    content: '→ ';
    color: var(--accent);
  }
  .inline-group .form-row {
    gap: 0;
    margin-bottom: 12px;
  }
  .inline-group .field-start_sec {
    width: 84px;
  }
  .inline-group :is(.field-exercise_name, .field-cue) {
    flex: 1 1 60%;
  }
  .inline-group .delete:has(input)::after {
    content: 'Delete';
    display: block;
    color: var(--muted);
    font-size: 12px;
  }
  .inline-group .empty-form {
    display: none !important;
  }

  .week .session-row {
    flex-wrap: wrap;
    justify-content: end;
  }
  .week .session-row .item {
    flex-basis: 100%;
  }
}
