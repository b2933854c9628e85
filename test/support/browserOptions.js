import { findChromium } from '../emulator/prerequisites.js';

export const PHONE_VIEWPORT = { width: 390, height: 844 };

export const getLaunchOptions = () => ({
  executablePath: findChromium(),
  args: [
    // Emulating a GPU costs a fifth of each page's CPU time.
    '--disable-gpu',
    '--disable-software-rasterizer',
    // Each window would otherwise start extra renderers. This list replaces Playwright's, hence the last two.
    '--disable-features=WebUIOmniboxPopup,WebUIOmniboxAimPopup,WebUIOmniboxFullPopup,PreloadTopChromeWebUI,InitialWebUI,WebUIReloadButton,SpareRendererForSitePerProcess,MediaRouter,PaintHolding',
    '--disable-background-networking',
    // Firestore's client calls a Google address after a transport error, so only loopback names resolve.
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
  ],
});
