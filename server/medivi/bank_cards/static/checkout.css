* { box-sizing: border-box; margin: 0; }
body { display: flex; flex-direction: column; max-width: 480px; min-height: 100dvh; margin: 0 auto; padding: 0 16px 16px; color: #1c1c1c; font: 16px/1.4 -apple-system, Roboto, Arial, sans-serif; overflow-wrap: anywhere; }
header { display: flex; align-items: center; gap: 8px; height: 56px; }
header strong { flex: 1; font-size: 18px; }
header span, dt, .footnote, .status p:not(.amount) { color: #656565; }
header span, dl, .footnote { font-size: 14px; }
.summary { margin-bottom: 16px; padding: 16px; border-radius: 24px; background: #eef9f6; }
.summary h1 { font-size: 16px; font-weight: 600; }
.amount { margin-bottom: 8px; font-size: 36px; font-weight: 700; font-variant-numeric: tabular-nums; letter-spacing: -0.02em; }
dl { display: grid; grid-template-columns: max-content 1fr; gap: 4px 16px; }
dd { font-weight: 500; text-align: right; }
#napas-widget-container { min-height: 240px; overflow: hidden; border: 1px solid #ebebeb; border-radius: 12px; }
.footnote { margin-top: 16px; text-align: center; }
.status { display: flex; flex: 1; flex-direction: column; align-items: center; justify-content: center; padding: 24px 0; text-align: center; }
.status h1 { margin: 24px 0 4px; font-size: 20px; }
.status-icon { width: 132px; height: 132px; padding: 28px; border-radius: 50%; background: #feebe9; color: #b42b25; }
.status-icon.success { background: #eef9f6; color: #087f6b; }
.status-icon.pending { background: #ffefd2; color: #8a4f0b; }
.status-icon svg { padding: 18px; border-radius: 50%; background: currentColor; fill: none; stroke: #fff; stroke-width: 2.5; stroke-linecap: round; stroke-linejoin: round; }
.button { display: block; margin-top: 8px; padding: 13px; border-radius: 8px; background: #087f6b; color: #fff; font-weight: 600; text-align: center; text-decoration: none; }
.button.secondary { background: #f3f3f3; color: #1c1c1c; }
.button:active { opacity: 0.8; }
