.language, .text-link { display: inline-flex; align-items: center; min-height: 48px; font-weight: 700; }
.language { margin: -12px 0; font-size: 0.875rem; text-decoration: none; }
.text-link { margin-bottom: -12px; color: var(--accent); }

.initiative { --progress: var(--accent); padding-bottom: 24px; }
.status-threshold_reached, .status-submitted, .status-accepted { --progress: var(--success); }
.status-expired, .status-declined { --progress: var(--text-secondary); }
.initiative, .campaign, .body { display: grid; gap: 12px; align-content: start; }
.initiative p { margin: 0; }
.initiative h2:first-child { margin-top: 0; }
.prose { white-space: pre-line; }

.hero { position: relative; isolation: isolate; padding: 20px; border-radius: 20px; background: #9e3039; color: #fff; font-size: 0.875rem; }
.hero::before {
  content: '';
  position: absolute;
  inset: 0;
  z-index: -1;
  background: url(ornament.svg) right -20px top -20px / 72px;
  opacity: 0.14;
  mask-image: linear-gradient(to right, transparent 35%, #000);
}
.hero h1 { margin: 14px 0; letter-spacing: -0.02em; }
.meta { display: flex; flex-wrap: wrap; align-items: center; gap: 8px 12px; font-weight: 700; }
.badge { padding: 2px 10px; border-radius: 8px; background: #fff; color: #9e3039; font-size: 0.8125rem; }

.count, .hint, .digest, .split span, .qr-code span { color: var(--text-secondary); font-size: 0.8125rem; }
.count strong { margin-right: 2px; color: var(--text); font-size: 2.125rem; line-height: 1.2; letter-spacing: -0.03em; }
.split { display: flex; flex-wrap: wrap; align-items: baseline; justify-content: space-between; gap: 0 8px; font-size: 0.875rem; }
.hint { padding-top: 10px; text-align: center; }
.stores a { display: inline-block; padding: 4px; color: var(--text); font-weight: 700; }

progress { display: block; width: 100%; height: 8px; margin: 10px 0; overflow: hidden; border: 0; border-radius: 4px; background: var(--outline); appearance: none; }
progress::-webkit-progress-bar { background: var(--outline); }
progress::-webkit-progress-value { border-radius: 4px; background: var(--progress); }
progress::-moz-progress-bar { border-radius: 4px; background: var(--progress); }

.timeline { margin: 12px 0 0; padding: 0; list-style: none; }
.timeline li { position: relative; padding-left: 34px; }
.timeline li:not(:last-child) { padding-bottom: 16px; background: linear-gradient(var(--outline) 0 0) 10px 22px / 2px 100% no-repeat; }
.timeline li::before { content: ''; position: absolute; left: 0; width: 18px; height: 18px; border: 2px solid var(--outline); border-radius: 50%; }
.timeline .done::before { border-color: var(--success); background: var(--success); }
.timeline .stopped::before { border-color: var(--text-secondary); background: var(--text-secondary); }
.timeline .done::after { content: ''; position: absolute; top: 5px; left: 8px; width: 4px; height: 8px; border: solid var(--surface); border-width: 0 2px 2px 0; rotate: 45deg; }
.timeline .stopped::after { content: ''; position: absolute; top: 10px; left: 6px; width: 10px; height: 2px; background: var(--surface); }
.timeline .pending { color: var(--text-secondary); }
.timeline .prose, .timeline .digest { padding-top: 4px; }
.timeline .prose { font-size: 0.9375rem; }

.qr-code { display: none; }

@media (min-width: 56rem) {
  .initiative { grid-template-columns: minmax(0, 1fr) 21rem; padding-top: 16px; }
  .initiative, .campaign, .body { gap: 16px; }
  .initiative .card { padding: 24px; }
  .hero { grid-column: 1 / -1; padding: 40px; font-size: 1rem; }
  .hero h1 { max-width: 46rem; margin: 18px 0; font-size: 2.5rem; line-height: 1.15; }
  .body { grid-area: 2 / 1; }
  .campaign { position: sticky; top: 16px; grid-area: 2 / 2; align-self: start; }
  .qr-code { display: flex; align-items: center; gap: 16px; }
  .qr-code img { margin: -8px; border-radius: 12px; }
  .qr-code strong, .qr-code span { display: block; line-height: 1.35; }
  .qr-code span { margin-top: 6px; }
}
