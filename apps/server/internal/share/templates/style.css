:root {
  color-scheme: light dark;
  --background: #fbfaf7;
  --surface: #f1efea;
  --divider: #e5e2db;
  --text-primary: #16181b;
  --text-secondary: #494e56;
  --text-tertiary: #61666f;
  --accent: #3d5675;
  --on-accent: #ffffff;
  --link: #235e96;
  --reputation: #226643;
  --coin: #78580a;
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #0b0c0e;
    --surface: #16181b;
    --divider: #22252a;
    --text-primary: #f2f2f0;
    --text-secondary: #b0b3b9;
    --text-tertiary: #8e939c;
    --accent: #9db2ce;
    --on-accent: #0b0c0e;
    --link: #8bb8e0;
    --reputation: #8fc7a6;
    --coin: #ddb968;
  }
}
* {
  box-sizing: border-box;
  margin: 0;
}
body {
  display: flex;
  flex-direction: column;
  max-width: 40rem;
  min-height: 100dvh;
  margin: 0 auto;
  padding: 0 1.25rem;
  background: var(--background);
  color: var(--text-primary);
  font:
    1rem/1.4 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
header {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: space-between;
  padding: 1rem 0;
  border-bottom: 1px solid var(--divider);
  font-size: 1.25rem;
}
main {
  flex: 1;
  padding: 1.5rem 0;
}
footer {
  position: sticky;
  bottom: 0;
  padding: 1rem 0;
  border-top: 1px solid var(--divider);
  background: var(--background);
}
article {
  display: grid;
  gap: 1rem;
}
h1 {
  font-size: 1.625rem;
  line-height: 1.25;
  letter-spacing: -0.01em;
}
a {
  color: var(--link);
}
.button {
  display: block;
  padding: 0.875rem;
  border-radius: 0.875rem;
  background: var(--accent);
  color: var(--on-accent);
  font-weight: 600;
  text-align: center;
  text-decoration: none;
}
.button:active {
  opacity: 0.8;
}
.author {
  display: flex;
  align-items: center;
  gap: 0.75rem;
  color: inherit;
  text-decoration: none;
}
.avatar {
  display: grid;
  flex: none;
  place-items: center;
  width: 2.75em;
  height: 2.75em;
  border-radius: 50%;
  background: var(--accent);
  color: var(--on-accent);
  font-weight: 600;
  object-fit: cover;
}
.caption {
  display: block;
  color: var(--text-tertiary);
  font-size: 0.875rem;
}
.reputation {
  color: var(--reputation);
  font-size: 0.875rem;
  font-weight: 600;
}
.score {
  display: block;
  font-size: 2.25rem;
}
.prose {
  font:
    1.125rem/1.6 'IBM Plex Serif',
    Georgia,
    serif;
}
.plain,
pre {
  white-space: pre-wrap;
}
.steps {
  display: grid;
  gap: 1rem;
  padding-inline-start: 1.75rem;
}
.steps > li > * + * {
  margin-top: 0.5rem;
}
.steps > li::marker {
  color: var(--accent);
  font-weight: 600;
}
.steps :is(h1, h2, h3) {
  font-size: 1.125rem;
}
.media {
  width: 100%;
  height: auto;
  max-height: 80vh;
  border-radius: 0.875rem;
  background: var(--surface);
  object-fit: contain;
}
.card {
  width: 100%;
  padding: 0.875rem 1rem;
  border-radius: 0.875rem;
  background: var(--surface);
}
.locked {
  color: var(--coin);
  font-weight: 600;
}
.tags {
  display: flex;
  flex-wrap: wrap;
  gap: 0.5rem;
  padding: 0;
  list-style: none;
}
.tags li {
  padding: 0.25rem 0.75rem;
  border-radius: 1rem;
  background: var(--surface);
  color: var(--text-secondary);
  font-size: 0.875rem;
}
.centered {
  justify-items: center;
  padding-top: 1.5rem;
  text-align: center;
}
.centered .avatar {
  font-size: 2.25rem;
}
.centered .tags {
  justify-content: center;
}
