export const contentStyles = `
.notice { display: flex; gap: 12px; padding: 12px 16px; border-radius: var(--well-radius); }
.notice > .icon { margin-top: 1px; }
.badge { display: inline-block; padding: 4px 10px; border-radius: 99px; font: var(--tag-type); white-space: nowrap; }
.plain { background: var(--well); color: var(--ink); }
.good { background: var(--good-fill); color: var(--good); }
.caution { background: var(--caution-fill); color: var(--caution); }
.bad { background: var(--bad-fill); color: var(--bad); }

.card { padding: 16px 20px; border: 1px solid var(--rule); border-radius: var(--card-radius); background: var(--card); }
.figures { display: flex; flex-wrap: wrap; gap: 12px; }
.figures .card { flex: auto; padding: 16px; }
.figures dt { color: var(--quiet); font: var(--label-type); }
.figures dd { font: var(--figure-type); font-variant-numeric: tabular-nums; }
.copyable { display: block; border-radius: var(--field-radius); font: var(--body-type); user-select: all; }
progress { width: 100%; accent-color: var(--accent); }

.avatar { display: grid; flex: none; place-items: center; width: 44px; height: 44px; overflow: hidden; border-radius: 50%; background: var(--well); color: var(--ink); font: var(--strong-type); font-size: 15px; object-fit: cover; }
.avatar.large { width: 72px; height: 72px; font-size: 22px; }
.identity { display: flex; align-items: center; gap: 12px; color: inherit; text-decoration: none; }
.identity .note { display: block; }
a.identity:hover strong, a.identity:active strong { text-decoration: underline; }
.empty { display: grid; justify-items: center; gap: 12px; padding: 48px 0; color: var(--quiet); text-align: center; }

.table { position: relative; overflow-x: auto; }
table { width: 100%; border-collapse: collapse; }
th { color: var(--quiet); font: var(--label-type); text-align: left; white-space: nowrap; }
th, td { padding: 12px 16px 12px 0; }
tr { border-bottom: 1px solid var(--rule); }
tr > :last-child { padding-right: 0; }
tr > .end { text-align: right; font-variant-numeric: tabular-nums; }
td :focus-visible { outline-offset: -2px; }
td .button, td time { white-space: nowrap; }
@media (min-width: 60rem) { td { min-width: clamp(6rem, 11vw, 9rem); } td.end .actions { flex-wrap: nowrap; justify-content: end; } }
@media (min-width: 60rem) { .aligned { table-layout: fixed; } .aligned th:first-child { width: 40%; } .aligned th:last-child { width: 6rem; } }
/* Where columns would not fit, a row becomes its first cell with the others as lines below. */
@media not all and (min-width: 60rem) {
  thead { display: none; }
  tr { display: grid; gap: 6px; padding: 12px 0; }
  td { padding: 0; }
  td:empty { display: none; }
  td + td:not(:empty) { display: grid; grid-template-columns: minmax(0, 1fr) minmax(0, 2fr); align-items: center; justify-items: start; gap: 12px; }
  td + td::before { content: attr(data-heading); color: var(--quiet); font: var(--note-type); }
  tr > .end { text-align: left; }
}
`;
