@font-face {
  font-family: "Shantell Sans";
  font-weight: 700;
  font-display: swap;
  src: url("{% url 'font' %}") format("woff2");
}

:root {
  --background: #f4f3ef;
  --card: #ffffff;
  --text: #20242b;
  --secondary-text: #59616c;
  --accent: #1a55c8;
  --on-accent: #ffffff;
  --destructive: #c01f2b;
  --frame: #c9ced6;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #141619;
    --card: #212429;
    --text: #f5f3ec;
    --secondary-text: #b8c0ca;
    --accent: #8fc1ff;
    --on-accent: #141619;
    --destructive: #ff9891;
    --frame: #4a505a;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  display: grid;
  place-items: center;
  min-height: 100svh;
  padding: 24px 20px;
  background: var(--background);
  color: var(--secondary-text);
  font: 1.0625rem/1.4 system-ui, sans-serif;
  text-align: center;
  overflow-wrap: anywhere;
}

main {
  display: grid;
  gap: 20px;
  width: min(100%, 400px);
}

h1,
.wordmark {
  color: var(--text);
  font: 700 1.875rem/1.25 "Shantell Sans", system-ui, sans-serif;
}

.wordmark {
  font-size: 1.375rem;
}

.board {
  position: relative;
  display: grid;
  gap: 8px;
  justify-items: center;
  padding: 48px 20px 60px;
  border: 8px solid var(--frame);
  border-bottom-width: 14px;
  border-radius: 22px;
  background: var(--card);
  box-shadow: 0 10px 28px rgb(0 0 0 / 10%);
}

.underline {
  width: 160px;
  fill: none;
  stroke: var(--accent);
  stroke-width: 4;
  stroke-linecap: round;
}

.tools {
  position: absolute;
  right: 20px;
  bottom: 0;
  width: 150px;
}

.button {
  padding: 15px 24px;
  border-radius: 999px;
  background: var(--accent);
  color: var(--on-accent);
  font-weight: 600;
  text-decoration: none;
  outline-offset: 3px;
}

.button:active {
  opacity: 0.8;
}

.card {
  display: grid;
  gap: 10px;
  padding: 20px 16px;
  border-radius: 16px;
  background: var(--card);
  font-size: 0.9375rem;
}

code {
  color: var(--text);
  font: 600 1.375rem ui-monospace, monospace;
  letter-spacing: 0.06em;
  -webkit-user-select: all;
  user-select: all;
}

.footnote {
  font-size: 0.8125rem;
}
