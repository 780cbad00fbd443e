export const AVATAR_COLORS = ['#6d4fc2', '#1f6fc5', '#c2410c', '#0f766e', '#b8326f', '#8a6116'];

/**
 * Inlined in every page and allowed by its hash. The colours are those of the app's theme. Headings
 * have a limit in `vw`, so that a long word fits a line when the text is enlarged.
 */
export const BASE_STYLESHEET = `
:root {
  color-scheme: light dark;
  --background: #f6f8fa; --card: #fff; --input: #f0f2f5; --border: #e1e4e8;
  --text: #1b1f23; --secondary: #666e78; --accent: #2ecc71; --on-accent: #1b1f23;
  --accent-text: #1c7d45; --tint: #2ecc7114; --error: #c82938; --on-error: #fff; --warning: #c2410c;
  --map-land: #eeece7; --map-street: #fff; --map-avenue: #fbe7b2; --map-park: #cdebd3; --map-water: #c9e2f5;
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #121212; --card: #1e1e1e; --input: #252525; --border: #333;
    --text: #e8e8e8; --secondary: #a0a0a0; --accent-text: #2ecc71; --error: #f64f59; --on-error: #1b1f23; --warning: #fb923c;
    --map-land: #25282b; --map-street: #363a3f; --map-avenue: #57503a; --map-park: #21402e; --map-water: #1b3144;
  }
}
* { box-sizing: border-box; margin: 0; }
body {
  display: flex; flex-direction: column; min-height: 100vh;
  background: var(--background); color: var(--text); overflow-wrap: anywhere;
  font: 0.9375rem/1.4 system-ui, -apple-system, 'Segoe UI', Roboto, sans-serif;
}
a { color: var(--accent-text); font-weight: 600; }
b { font-weight: 600; }
small { color: var(--secondary); font-size: 0.8125rem; }
ul, ol { padding: 0; list-style: none; }
svg { flex: none; }
button { border: 0; background: none; font: inherit; cursor: pointer; }
a:active, button:active { opacity: 0.7; }
:focus-visible { outline: 2px solid var(--accent-text); outline-offset: 2px; }
[tabindex='-1']:focus { outline: 0; }
h1 { font-size: min(1.75rem, 9vw); font-weight: 800; line-height: 1.2; text-wrap: balance; }
h2 { font-size: min(1.125rem, 8.5vw); font-weight: 700; line-height: 1.3; }
header, main, footer { width: 100%; max-width: 30rem; margin-inline: auto; padding: 0 16px; }
.layout-wide { font-size: 1rem; line-height: 1.55; }
.layout-wide > * { max-width: 66rem; }
header { display: flex; flex-wrap: wrap; align-items: center; justify-content: space-between; gap: 4px 8px; padding-block: 10px; }
main, .stack { display: flex; flex-direction: column; gap: 12px; }
main { flex: 1; padding-bottom: 24px; }
#notice:empty { display: none; }
footer nav { display: flex; flex-wrap: wrap; justify-content: center; gap: 0 20px; padding-block: 8px; border-top: 1px solid var(--border); }
footer a { padding-block: 14px; text-align: center; color: var(--secondary); font-size: 0.75rem; text-decoration: none; }
footer a:hover, .link:hover { color: var(--text); text-decoration: underline; }
.brand, .hero h1, .ticket h1, .banner-title { font-family: ui-serif, Georgia, serif; font-weight: 700; }
.brand { display: inline-flex; align-items: center; gap: 8px; min-height: 44px; color: var(--text); font-size: 22px; text-decoration: none; }
.brand svg { width: 30px; }
.secondary { color: var(--secondary); }
.footnote { color: var(--secondary); font-size: 0.8125rem; text-align: center; }
.footnote svg { width: 13px; height: 13px; vertical-align: -2px; }
.address { display: block; color: var(--text); }
.card { border: 1px solid var(--border); border-radius: 16px; background: var(--card); }
.padded { display: grid; grid-template-columns: 100%; gap: 14px; padding: clamp(16px, 5vw, 28px); }
.bullets { display: grid; gap: 4px; padding-left: 20px; list-style: disc; }
.document { max-width: 46rem; margin-inline: auto; }
.document section { display: grid; gap: 8px; padding-top: 16px; border-top: 1px solid var(--border); }
.row { display: flex; flex-wrap: wrap; align-items: center; gap: 8px 12px; padding: 10px 14px; }
.row .tile { width: 32px; height: 32px; border-radius: 9px; }
.row .tile svg, .button svg { width: 15px; height: 15px; }
.row > .button { margin-left: auto; }
.row-text { display: grid; flex: 1 1 5.5rem; line-height: 1.3; }
.avatar { position: relative; display: grid; flex: none; place-items: center; overflow: hidden; width: 40px; height: 40px; border-radius: 50%; color: #fff; font-size: 15px; font-weight: 700; white-space: nowrap; }
.avatar img { position: absolute; width: 100%; height: 100%; object-fit: cover; }
.avatar.small { width: 32px; height: 32px; font-size: 12px; }
.avatar.large { width: 58px; height: 58px; font-size: 19px; }
.avatar.square { border-radius: 18px; }
.color-none { background: var(--input); color: var(--secondary); }
${AVATAR_COLORS.map((color, index) => `.color-${index} { background: ${color}; }`).join('\n')}
.actions { display: flex; flex-wrap: wrap; gap: 12px; }
.card .actions { flex-direction: column; }
.button {
  position: relative; display: inline-flex; align-items: center; justify-content: center; gap: 6px; min-height: 48px; padding: 8px 20px;
  border: 1px solid transparent; border-radius: 24px; background: var(--accent); color: var(--on-accent);
  font-weight: 700; text-align: center; text-decoration: none;
}
.button:hover { filter: brightness(0.96); }
.button.outlined { border-color: var(--border); background: var(--card); color: var(--text); }
.button.destructive { background: var(--error); color: var(--on-error); }
.button.small, .chip, .reaction {
  /* Transparent borders extend the visible pill to a 44 px target. */
  --inset: 4px;
  min-width: 44px; min-height: 44px; margin-block: calc(-1 * var(--inset)); padding: 4px 12px;
  border: solid transparent; border-width: var(--inset) 0; border-radius: calc(22px - var(--inset)) / 22px;
  background-clip: padding-box; font-size: 0.8125rem; font-weight: 600;
}
.small.outlined, .chip, .reaction { box-shadow: inset 0 0 0 1px var(--border); }
.links { display: flex; flex-wrap: wrap; justify-content: space-around; }
.link { display: inline-flex; align-items: center; justify-content: center; min-height: 44px; padding: 0 8px; color: var(--secondary); font-size: 0.8125rem; font-weight: 600; text-decoration: none; }
form, .field { display: grid; grid-template-columns: 100%; gap: 12px; }
form.action { display: flex; flex-wrap: wrap; justify-content: center; gap: 8px 6px; }
.field { gap: 4px; }
label { font-size: 0.8125rem; font-weight: 600; }
input, textarea, select {
  display: block; width: 100%; min-height: 48px; padding: 11px 14px; border: 1px solid var(--border); border-radius: 12px;
  background: var(--input); color: inherit; font: inherit; font-size: 1rem;
}
select {
  padding-right: 40px; -webkit-appearance: none; appearance: none; text-overflow: ellipsis;
  background: linear-gradient(45deg, #0000 50%, var(--secondary) 0) right 22px center / 6px 6px no-repeat,
    linear-gradient(-45deg, #0000 50%, var(--secondary) 0) right 16px center / 6px 6px no-repeat var(--input);
}
textarea { resize: vertical; }
input:focus-visible, textarea:focus-visible { outline-offset: -1px; }
::placeholder { color: var(--secondary); }
.control { position: relative; }
.control svg { position: absolute; top: calc(50% - 8px); left: 14px; width: 16px; height: 16px; color: var(--secondary); pointer-events: none; }
.control svg + input { padding-left: 40px; }
#code { font-size: 1.5rem; font-weight: 700; letter-spacing: 0.3em; text-align: center; }
[aria-invalid='true'] { border-color: var(--error); outline-color: var(--error); }
.error { color: var(--error); font-size: 0.8125rem; }
.notice { padding: 12px 14px; border: 1px solid var(--accent-text); border-radius: 12px; background: var(--card); font-size: 0.875rem; }
.notice.danger { border-color: var(--error); color: var(--error); }
.notice q { display: block; color: var(--text); }
.sheet { display: none; position: fixed; z-index: 2; top: 0; right: 0; bottom: 0; left: 0; flex-direction: column; background: #00000080; }
.sheet:target, .sheet.open { display: flex; }
.backdrop { flex: 1 0 44px; }
.panel { overflow-y: auto; width: 100%; max-width: 30rem; margin-inline: auto; border-radius: 18px 18px 0 0; background: var(--card); }
.panel form { padding: 16px 16px 28px; }
.panel-title { display: flex; align-items: center; justify-content: space-between; padding: 8px 4px 4px 16px; border-bottom: 1px solid var(--border); }
.panel-title a, .reply a { display: grid; flex: none; place-items: center; width: 44px; height: 44px; color: var(--secondary); }
.hero { display: grid; align-items: center; gap: 32px 64px; padding-block: clamp(8px, 4vw, 48px) 48px; }
.hero-text { display: grid; gap: 20px; }
.hero h1 { font-size: clamp(min(2rem, 11vw), 6vw, 3.75rem); line-height: 1.1; }
.hero-text p { font-size: 1.125rem; }
.illustration { position: relative; overflow: hidden; border: 1px solid var(--border); border-radius: 24px; }
.illustration svg { display: block; }
.example {
  position: absolute; display: flex; align-items: center; gap: 10px; max-width: 88%; padding: 8px 14px 8px 8px;
  border-radius: 16px; background: var(--card); box-shadow: 0 4px 16px #0003; font-size: 0.875rem; line-height: 1.3;
}
.example small { display: block; color: var(--secondary); font-size: 0.75rem; }
.example.coffee { top: 7%; left: 5%; }
.example.sports { top: 39%; right: 5%; }
.example.nightlife { bottom: 7%; left: 8%; }
.tile { display: grid; flex: none; place-items: center; width: 40px; height: 40px; border-radius: 12px; background: var(--tint); color: var(--accent-text); }
.features { display: grid; gap: 1px; overflow: hidden; border: 1px solid var(--border); border-radius: 16px; background: var(--border); }
.features section { display: grid; align-content: start; gap: 8px; padding: 24px; background: var(--card); }
@media (min-width: 48rem) {
  .hero { grid-template-columns: 1fr 1fr; }
  .features { grid-template-columns: repeat(3, 1fr); }
}
@media (max-width: 30rem) {
  .actions { flex-direction: column; }
}
`;
