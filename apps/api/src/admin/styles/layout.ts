export const layoutStyles = `
.rail { display: grid; grid-template-columns: minmax(0, 1fr) auto; align-items: center; gap: 8px; padding: 12px 20px 8px; background: var(--card); border-bottom: 1px solid var(--rule); }
.brand { display: flex; align-items: center; gap: 12px; }
.brand img { flex: none; }
.skip:focus { position: fixed; z-index: 1; margin: 8px; padding: 12px 16px; background: var(--card); border-radius: var(--well-radius); }

.rail nav { grid-area: 2 / 1 / 3 / 3; display: grid; grid-template-columns: repeat(auto-fit, minmax(max(4.875rem, 25%), 1fr)); margin: 0 -16px; }
.rail nav a { display: flex; flex-direction: column; align-items: center; gap: 2px; min-height: 44px; padding: 4px 0; white-space: nowrap; border-radius: var(--field-radius); color: var(--quiet); font: var(--tag-type); text-decoration: none; }
.rail nav .icon { padding: 6px 14px; border-radius: var(--field-radius); }
.rail nav a:hover { color: var(--ink); }
.rail nav a:active { background: var(--well); }
.rail nav a[aria-current] { color: var(--accent); }
.rail nav a[aria-current] .icon { background: var(--tint); }
@media not all and (min-width: 48rem) { .rail .note, .account .icon { display: none; } }

main { display: grid; grid-template-columns: minmax(0, 1fr); align-content: start; gap: 24px; padding: 0 20px 48px; }
main > header { display: flex; flex-wrap: wrap; align-items: center; gap: 8px; min-height: 68px; margin: 0 -20px; padding: 12px 20px; border-bottom: 1px solid var(--rule); }
main > header h1 { flex: 1 1 6rem; }
main > :not(header) { max-width: 1040px; }
.back { display: grid; place-items: center; width: 44px; height: 44px; margin-left: -12px; border-radius: 50%; color: var(--ink); }
.back:hover, .back:active { background: var(--well); }
.back svg { width: 24px; height: 24px; }

section, .stack { display: grid; grid-template-columns: minmax(0, 1fr); align-content: start; gap: 12px; }
.stack { gap: 32px; }
.columns { display: grid; grid-template-columns: repeat(auto-fit, minmax(min(100%, 20rem), 1fr)); align-items: start; gap: 32px 48px; }
.actions { display: flex; flex-wrap: wrap; align-items: center; gap: 8px; }

main.public { max-width: 440px; margin: 0 auto; padding-top: clamp(32px, 14vh, 140px); }
main.public hgroup { display: grid; gap: 4px; }
main.public hgroup p { color: var(--quiet); }
main.public .form > .button.main { width: 100%; }

@media (min-width: 48rem) {
  .shell { display: grid; grid-template-columns: 15rem minmax(0, 1fr); }
  .side { background: var(--card); border-right: 1px solid var(--rule); }
  .rail { position: sticky; top: 0; display: flex; flex-direction: column; align-items: stretch; gap: 24px; height: 100dvh; overflow-y: auto; padding: 14px 16px 20px; border-bottom: 0; }
  .rail nav { display: flex; flex: 1; flex-flow: column; gap: 4px; margin: 0; }
  .rail nav a { flex: none; flex-direction: row; gap: 12px; padding: 8px 16px; font: var(--strong-type); }
  .rail nav .icon { padding: 0; }
  .rail nav a[aria-current] { background: var(--tint); }
  .rail nav a[aria-current] .icon { background: none; }
  .account { display: grid; gap: 8px; }
  .account .note { text-align: center; }
  .shell main { padding: 0 32px 48px; }
  .shell main > header { margin: 0 -32px; padding: 12px max(32px, 100% - 1008px) 12px 32px; }
}
`;
