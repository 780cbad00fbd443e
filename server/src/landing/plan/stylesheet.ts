/** The rules of the invitation, plan and group pages. */
export const PLAN_STYLESHEET = `
.layout-cover header { position: absolute; z-index: 1; top: 0; right: 0; left: 0; }
.layout-cover .brand { min-height: 36px; padding: 0 14px 0 9px; border-radius: 18px; background: var(--card); font-size: 17px; }
.layout-cover .brand svg { width: 22px; }
.layout-cover #notice { z-index: 1; margin-bottom: 28px; }
.cover { order: -1; overflow: hidden; height: 224px; margin: 0 -16px -40px; background: var(--input); }
.cover > * { display: block; width: 100%; height: 100%; object-fit: cover; }
.ticket { position: relative; border: 1px solid var(--border); border-radius: 16px; background: var(--card); }
.ticket-summary { display: grid; grid-template-columns: 100%; justify-items: center; gap: 6px; padding: 0 12px 16px; text-align: center; }
.ticket-summary > .avatar { margin-top: -28px; border: 3px solid var(--card); }
.ticket h1 { line-height: 1.15; }
.eyebrow { color: var(--secondary); font-size: 0.8125rem; }
.eyebrow b { color: var(--accent-text); }
.facts { display: flex; flex-wrap: wrap; row-gap: 12px; overflow: hidden; width: 100%; margin-top: 8px; }
.facts li { display: flex; flex: 1 1 4.5rem; flex-direction: column; gap: 2px; max-width: 100%; margin-left: -1px; padding: 0 6px; overflow-wrap: break-word; border-left: 1px solid var(--border); font-size: 0.8125rem; line-height: 1.3; }
.facts small { font-size: 0.75rem; }
.facts svg { align-self: center; width: 16px; color: var(--accent-text); }
.details { width: 100%; margin-top: 6px; padding: 10px 12px; border-radius: 12px; background: var(--input); text-align: start; }
.lines { white-space: pre-wrap; }
.ticket-response { position: relative; display: grid; grid-template-columns: 100%; gap: 12px; padding: 16px; border-top: 2px dashed var(--border); }
.ticket-response::before, .ticket-response::after { content: ''; position: absolute; top: -12px; width: 10px; height: 20px; border: 1px solid var(--border); background: var(--background); }
.ticket-response::before { left: -1px; border-left: 0; border-radius: 0 11px 11px 0; }
.ticket-response::after { right: -1px; border-right: 0; border-radius: 11px 0 0 11px; }
.ticket-response .button { flex: 1; }
.state { display: grid; gap: 4px; text-align: center; }
.pills { display: flex; flex-wrap: wrap; align-items: center; gap: 6px; }
.ticket .pills { justify-content: center; margin-top: 4px; }
.pills:empty { display: none; }
.pill { padding: 2px 8px; border-radius: 10px; background: var(--tint); color: var(--accent-text); font-size: 0.75rem; font-weight: 700; }
.pill.warning { background: #fb923c14; color: var(--warning); }
.pill.muted { background: var(--input); color: var(--secondary); }
.banner { display: flex; flex-wrap: wrap; align-items: center; gap: 12px; padding: 14px; background: var(--accent); color: var(--on-accent); }
.banner.muted { background: var(--input); color: var(--text); }
.banner > span { display: grid; flex: none; place-items: center; width: 44px; height: 44px; border-radius: 22px; background: #fff; font-size: 22px; }
.banner > div, .group-title > :last-child { flex: 1 1 9rem; }
.banner-title { font-size: min(1.5rem, 10vw); line-height: 1.2; }
.banner h1 { font-size: min(0.9375rem, 8.5vw); font-weight: 600; line-height: 1.35; text-wrap: wrap; }
.divided > * + * { border-top: 1px solid var(--border); }
.divided > :first-child { border-radius: 15px 15px 0 0; }
.card:not(.padded) > .footnote { padding: 8px 14px; }
.card-title { display: flex; flex-wrap: wrap; align-items: baseline; gap: 2px 8px; padding: 10px 14px; }
.card-title h2 { font-size: 0.9375rem; }
.people { display: grid; grid-template-columns: repeat(auto-fill, minmax(3.25rem, 1fr)); gap: 10px 4px; padding: 12px 8px; text-align: center; }
.card-title + .people { padding-top: 0; }
.people li { display: grid; grid-template-columns: 100%; align-content: start; justify-items: center; line-height: 1.25; }
.people b { overflow: hidden; max-width: 100%; max-height: 2.5em; margin-top: 4px; overflow-wrap: normal; text-overflow: ellipsis; }
.people b, .people small { font-size: 0.75rem; }
.on_my_way, .arrived { color: var(--accent-text); }
.running_late { color: var(--warning); }
.attendees form { display: flex; flex-wrap: wrap; align-items: end; gap: 8px; padding: 10px 14px 14px; border-top: 1px solid var(--border); }
.attendees .field { flex: 1 1 9rem; }
.pinned { display: flex; align-items: center; gap: 12px; padding: 8px 14px; border-top: 1px solid var(--border); background: var(--tint); font-size: 0.875rem; }
.pinned b, .pinned svg { color: var(--accent-text); font-size: 0.75rem; }
.pinned svg { width: 16px; height: 16px; }
.scroller { display: flex; flex-direction: column-reverse; overflow-y: auto; max-height: 60vh; padding: 4px 14px 8px; border-top: 1px solid var(--border); }
#messages > .link { display: flex; }
.line { padding: 4px 0; color: var(--secondary); font-size: 0.75rem; text-align: center; }
.day, .section-label { color: var(--secondary); font-size: 0.75rem; font-weight: 700; letter-spacing: 0.6px; text-transform: uppercase; }
.unread { display: flex; align-items: center; gap: 10px; padding: 8px 0 2px; color: var(--accent-text); font-size: 0.75rem; font-weight: 700; }
.unread::before, .unread::after { content: ''; flex: 1; border-top: 1px solid; }
.message { position: relative; display: flex; flex-direction: column; align-items: flex-start; padding: 1px 0 2px 40px; }
.message > .avatar { position: absolute; top: calc(1.1rem + 12px); left: 0; }
.message.own { align-items: flex-end; padding-left: 24px; }
.sender { overflow: hidden; max-width: 100%; padding: 6px 8px 2px; font-size: 0.75rem; text-overflow: ellipsis; white-space: nowrap; }
.bubble-row { display: flex; align-items: center; max-width: 100%; }
.own .bubble-row { flex-direction: row-reverse; }
.bubble { display: grid; gap: 6px; min-width: 0; padding: 8px 14px; border-radius: 6px 20px 20px; background: var(--input); }
.bubble img { display: block; width: 230px; max-width: 100%; height: auto; max-height: 300px; border-radius: 12px; object-fit: cover; }
.own .bubble { border-radius: 20px 20px 6px; background: var(--accent); color: var(--on-accent); }
.own .bubble a, .own .quote * { color: inherit; }
.message .bubble.removed { border: 1px solid var(--border); background: none; color: var(--secondary); font-style: italic; }
.quote { display: grid; flex: 1; padding: 4px 10px; border-left: 3px solid; border-radius: 4px 12px 12px 4px; background: var(--card); font-size: 0.8125rem; text-decoration: none; }
.quote small { overflow: hidden; font-weight: 400; text-overflow: ellipsis; white-space: nowrap; }
.own .quote { background: #fff6; }
.more { display: grid; flex: none; place-items: center; width: 44px; height: 44px; margin: -4px -6px; color: var(--secondary); font-size: 10px; letter-spacing: 1px; text-decoration: none; }
.selected .more { color: var(--accent-text); }
.message .action { justify-content: flex-start; gap: 4px; margin: 2px 0; }
.reaction, .chip { display: inline-flex; align-items: center; justify-content: center; background-color: var(--card); color: var(--text); text-decoration: none; cursor: pointer; }
.reaction[aria-pressed='true'], .chip[aria-pressed='true'] { --border: var(--accent-text); background-color: var(--tint); color: var(--accent-text); }
.reaction { --inset: 9px; padding: 0 9px; }
.selected .reaction { --inset: 0px; font-size: 1rem; }
.options { display: flex; flex-wrap: wrap; align-items: flex-start; gap: 8px 4px; padding: 4px 0; }
.options small { display: block; padding: 6px 0; }
#arrival .action { padding: 2px 8px 8px; }
#composer { display: flex; flex-wrap: wrap; justify-content: flex-end; gap: 0 8px; padding: 2px 14px 14px; }
#composer > input { flex: 1 1 6rem; min-width: 0; border-radius: 24px; }
#composer-state { width: 100%; }
#composer-state > * { margin-bottom: 8px; }
#composer, span#unread { scroll-margin-top: 70vh; }
.reply { display: flex; color: var(--accent-text); }
.reply .quote { background: var(--input); }
.refresh { display: flex; gap: 6px; }
.refresh svg { width: 13px; height: 13px; }
.scripted .mark-read, .scripted .refresh, .toast { display: none; }
.offline .toast { display: block; position: fixed; top: 12px; right: 12px; left: 12px; max-width: 28rem; margin: auto; padding: 12px 16px; border-radius: 12px; background: var(--text); color: var(--card); }
.group-title { display: flex; flex-wrap: wrap; align-items: center; gap: 14px; padding-top: 4px; }
.group-title h1 { font-size: min(1.375rem, 10vw); font-weight: 700; }
.section-label { margin: 8px 0 -4px; }
.plan-link { display: grid; gap: 4px; padding: 12px 14px; color: inherit; font-weight: 400; text-decoration: none; }
.plan-link h3 { font-size: min(1rem, 8.5vw); line-height: 1.3; }
.plan-link b { color: var(--text); }
.plan-link .button { margin-left: auto; }
@media (min-width: 31rem) {
  .layout-cover header { top: 20px; padding-inline: 28px; }
  .cover { margin: 20px 0 -40px; border-radius: 16px 16px 0 0; }
}
`;
