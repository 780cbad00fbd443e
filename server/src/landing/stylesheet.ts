/** Inlined in every public page and allowed by its hash. The colours are those of the app's theme. */
export const STYLESHEET = `
:root {
  color-scheme: light dark;
  --background: #f6f8fa; --card: #fff; --input: #f0f2f5; --border: #e1e4e8;
  --text: #1b1f23; --secondary: #666e78; --accent: #2ecc71; --on-accent: #1b1f23;
  --accent-text: #1c7d45; --tint: #2ecc7114; --error: #c82938; --on-error: #fff;
  --map-land: #eeece7; --map-street: #fff; --map-avenue: #fbe7b2; --map-park: #cdebd3; --map-water: #c9e2f5;
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #121212; --card: #1e1e1e; --input: #252525; --border: #333;
    --text: #e8e8e8; --secondary: #a0a0a0; --accent-text: #2ecc71; --error: #f64f59; --on-error: #1b1f23;
    --map-land: #25282b; --map-street: #363a3f; --map-avenue: #57503a; --map-park: #21402e; --map-water: #1b3144;
  }
}
* { box-sizing: border-box; margin: 0; }
body {
  display: flex; flex-direction: column; min-height: 100vh;
  background: var(--background); color: var(--text); overflow-wrap: anywhere;
  font: 1rem/1.55 system-ui, -apple-system, 'Segoe UI', Roboto, sans-serif;
}
a { color: var(--accent-text); font-weight: 600; }
:focus-visible { outline: 2px solid var(--accent-text); outline-offset: 2px; }
h1 { font-size: 1.75rem; font-weight: 800; line-height: 1.2; text-wrap: balance; }
h2 { font-size: 1.125rem; font-weight: 700; line-height: 1.3; }
header, main, footer { width: 100%; max-width: 66rem; margin-inline: auto; padding: 16px; }
main { flex: 1; padding-bottom: 48px; }
footer nav { display: flex; flex-wrap: wrap; gap: 0 24px; padding-top: 8px; border-top: 1px solid var(--border); }
footer a { padding-block: 12px; color: var(--secondary); font-size: 0.875rem; text-decoration: none; }
footer a:hover { color: var(--text); text-decoration: underline; }
.brand, .hero h1 { font-family: ui-serif, Georgia, serif; font-weight: 700; }
.brand { display: inline-flex; align-items: center; gap: 12px; color: var(--text); font-size: 1.75rem; text-decoration: none; }
.secondary { color: var(--secondary); }
.card {
  display: grid; gap: 16px; max-width: 30rem; margin: clamp(0px, 5vw - 16px, 48px) auto 0;
  padding: clamp(16px, 5vw, 32px); border: 1px solid var(--border); border-radius: 16px; background: var(--card);
}
.card ul { display: grid; gap: 4px; padding-left: 20px; }
.document { max-width: 46rem; }
.document section { display: grid; gap: 8px; padding-top: 16px; border-top: 1px solid var(--border); }
.actions { display: flex; flex-wrap: wrap; gap: 12px; }
.card .actions { flex-direction: column; }
.button {
  display: inline-flex; align-items: center; justify-content: center; min-height: 48px; padding: 8px 20px;
  border: 1px solid transparent; border-radius: 24px; background: var(--accent); color: var(--on-accent);
  font: inherit; font-weight: 700; text-align: center; text-decoration: none; cursor: pointer;
}
.button:hover { filter: brightness(0.96); }
.button:active { opacity: 0.8; }
.button.outlined { border-color: var(--border); background: var(--card); color: var(--text); }
.button.destructive { background: var(--error); color: var(--on-error); }
form { display: grid; gap: 8px; }
form .button { margin-top: 8px; }
label { color: var(--secondary); font-size: 0.75rem; font-weight: 700; letter-spacing: 0.6px; text-transform: uppercase; }
input {
  width: 100%; min-height: 48px; padding-inline: 14px; border: 1px solid var(--border); border-radius: 12px;
  background: var(--input); color: inherit; font: inherit;
}
input[aria-invalid='true'] { border-color: var(--error); outline-color: var(--error); }
.error { color: var(--error); font-size: 0.875rem; }
.hero { display: grid; align-items: center; gap: 32px 64px; padding-block: clamp(8px, 4vw, 48px) 48px; }
.hero-text { display: grid; gap: 20px; }
.hero h1 { font-size: clamp(2rem, 6vw, 3.75rem); line-height: 1.1; }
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
