/** The app's colours, for a page that loads no other stylesheet, font or script. */
export const SHARE_PAGE_STYLES = `
:root { color-scheme: light dark; --background: #fbf8ec; --surface: #fff; --border: #e7e2d0;
  --text: #16282b; --secondary: #52686b; --brand: #0f4a50; --on-brand: #fff; --accent: #b5402f; }
@media (prefers-color-scheme: dark) {
  :root { --background: #0b1a1d; --surface: #14282c; --border: #244045; --text: #eef4f1;
    --secondary: #9db4b4; --brand: #7fd6cb; --on-brand: #06282b; --accent: #ffa898; }
}
* { box-sizing: border-box; margin: 0; }
body { min-height: 100dvh; display: flex; flex-direction: column; align-items: center;
  justify-content: center; gap: 20px; padding: 24px 16px; background: var(--background);
  color: var(--text); font: 500 1rem/1.45 ui-rounded, system-ui, sans-serif; }
header { font-size: 1.6rem; font-weight: 800; letter-spacing: -0.04em; color: var(--brand); }
header span { color: #f08a7a; }
main { width: 100%; max-width: 420px; overflow: hidden; border: 1px solid var(--border);
  border-radius: 24px; background: var(--surface); box-shadow: 0 16px 40px #0f4a5018; }
img { display: block; width: 100%; max-height: 52vh; object-fit: contain; background: #0b1a1d; }
.cover { height: 200px; background: radial-gradient(circle at 80% 25%, #f08a7a 0 44px,
  #b87a70 45px 88px, #7c6965 89px 136px, #41585a 137px 190px, #0f4a50 191px); }
.cancelled img, .cancelled .cover, .hidden .cover, .unknown .cover { filter: grayscale(1); opacity: 0.6; }
section { display: grid; gap: 8px; padding: 24px; overflow-wrap: anywhere; }
h1 { font-size: 1.75rem; font-weight: 800; line-height: 1.12; letter-spacing: -0.025em; }
p, footer { color: var(--secondary); }
.overline { color: var(--accent); font-weight: 700; }
.button { margin-top: 12px; padding: 15px 24px; border-radius: 999px; background: var(--brand);
  color: var(--on-brand); font-weight: 700; text-align: center; text-decoration: none; }
.button:active { opacity: 0.8; }
footer { max-width: 320px; font-size: 0.875rem; text-align: center; }
footer a { color: var(--brand); font-weight: 700; }
`;
