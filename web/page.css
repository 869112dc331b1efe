/* Only what React Native's styles cannot say. The variables follow the theme: see device.ts. */

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
  background: var(--ground, black);
  -webkit-font-smoothing: antialiased;
}

#root {
  display: flex;
}

* {
  scrollbar-width: thin;
  -webkit-tap-highlight-color: transparent;
}

/* Drawn inside, where no scrolling parent clips it; the second ring sets it off from a fill. */
html :focus-visible {
  outline: 3px solid var(--ink);
  outline-offset: -3px;
  box-shadow: inset 0 0 0 3px var(--ground);
}

html :is(input, textarea):focus-within {
  outline: none;
  box-shadow: none;
}

/* The ring goes around an input's frame, which may also hold an icon or a button. */
html div:has(> :is(input, textarea):focus-within) {
  outline: 2px solid var(--accent);
  outline-offset: -2px;
}

/* A navigator's routes overlap, with the focused one in front. */
.scenes {
  position: relative;
  z-index: 0;
  flex: 1;
  overflow: hidden;
}

.scene {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
}

.scene[aria-hidden='true'] {
  z-index: -1;
}

/* Takes the focus on navigation, but is not a control, so it shows no focus ring. */
html .screen {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-height: 0;
  outline: none;
  box-shadow: none;
}

/* Not display: none, under which a list measures its rows as empty and renders them all. */
.screen[data-active='false'] {
  content-visibility: hidden;
}

/* Slower: visibility is inherited, so changing it restyles every element of the screen. */
@supports not (content-visibility: hidden) {
  .screen[data-active='false'] {
    visibility: hidden;
  }
}

input {
  text-overflow: ellipsis;
}

.moment-input {
  box-sizing: border-box;
  width: 100%;
  min-height: 48px;
  padding: 0 12px;
  border: 0;
  border-radius: 4px;
  background: none;
  color: var(--ink);
  font:
    1.125rem SourceSans3-Regular,
    system-ui,
    sans-serif;
}

/* As generated content, an icon stays out of copied text. */
.glyph::before {
  content: attr(data-glyph);
  display: block;
  width: 1em;
  font: 1em/1 MaterialDesignIcons;
}

/* The pages of a PDF that is being printed. */
#printed {
  display: none;
}

@page sheet {
  margin: 0;
}

@media print {
  :has(#printed) {
    display: block;
    height: auto;
    overflow: visible;
    background: none;
    color-scheme: light !important;
  }

  body:has(#printed) > :not(#printed) {
    display: none;
  }

  #printed {
    display: block;
    page: sheet;
  }

  #printed img {
    display: block;
    width: 100vw;
    height: 100vh;
    object-fit: contain;
    break-inside: avoid;
  }
}
