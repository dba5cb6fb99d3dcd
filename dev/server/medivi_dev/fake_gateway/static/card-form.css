* { box-sizing: border-box; }
body { margin: 0; padding: 16px; color: #1c1c1c; font: 16px/1.4 -apple-system, Roboto, Arial, sans-serif; }
header { margin-bottom: 4px; color: #1d4f9c; font-size: 12px; font-weight: 700; letter-spacing: 0.04em; text-transform: uppercase; }
h1 { margin: 0 0 12px; font-size: 18px; }
h2 { margin: 12px 0 4px; color: #656565; font-size: 14px; }
p { margin: 0 0 12px; color: #656565; font-size: 14px; }
label { display: block; margin-bottom: 12px; font-size: 14px; font-weight: 500; }
input { width: 100%; height: 48px; margin-top: 4px; padding: 0 12px; border: 1px solid #d7d7d7; border-radius: 8px; font: inherit; font-size: 16px; }
input:focus { outline: 2px solid #1d4f9c; outline-offset: -1px; }
button { width: 100%; min-height: 48px; border: 0; border-radius: 8px; background: none; color: inherit; font: inherit; font-weight: 600; cursor: pointer; }
button:active { opacity: 0.7; }
.columns { display: grid; grid-template-columns: 2fr 1fr; gap: 12px; }
.primary { background: #1d4f9c; color: #fff; }
.error { color: #b42b25; }
.card { margin-bottom: 16px; padding: 16px; border-radius: 12px; background: linear-gradient(135deg, #2563b8, #12336a); color: #fff; }
.card strong { display: block; margin-top: 16px; font-size: 20px; letter-spacing: 0.06em; }
.sample { display: flex; align-items: center; justify-content: space-between; gap: 8px; padding: 6px 0; border-top: 1px solid #ebebeb; border-radius: 0; font-size: 14px; text-align: left; }
.sample small { display: block; color: #656565; font-size: 12px; font-weight: 400; }
.badge { padding: 2px 8px; border-radius: 12px; background: #ffefd2; color: #8a4f0b; font-size: 12px; white-space: nowrap; }
.badge.success { background: #e7faf2; color: #17794a; }
.badge.refusal { background: #feebe9; color: #b42b25; }
