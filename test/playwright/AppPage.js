import { expect } from '@playwright/test';

/** The actions that many tests perform in the browser preview. They work in both languages. */
export class AppPage {
  #page;
  #server;
  #t;

  constructor(page, server, t) {
    this.#page = page;
    this.#server = server;
    this.#t = t;
  }

  /** Cold-starts the app at a deep-link path. */
  async open(path = '/') {
    await this.#page.goto(path);
  }

  /**
   * Stores a new session for a person from persons.js, without the provider's page. It takes effect
   * at the next `open`. Returns `{token, user}`.
   */
  async signIn(person) {
    const session = await this.#server.createSession(person);
    // localStorage needs a document of the preview's origin, and this one does not start the app.
    await this.#page.goto('/metadata.json');
    await this.#page.evaluate(
      (value) => localStorage.setItem('session', JSON.stringify({ version: 1, value })),
      session,
    );
    return session;
  }

  /** Locates a visible control. A string `name` must equal the whole accessible name. */
  getControl(name, role = 'button') {
    return this.#page.getByRole(role, { name, exact: true });
  }

  /** Locates visible text. Screens lower in the stack stay in the document, and are excluded. */
  getText(text) {
    return this.#page.getByText(text, { exact: true }).filter({ visible: true });
  }

  /** Locates the card or row that contains `text`. */
  getCard(text) {
    return this.#page.getByRole('button').filter({ hasText: text });
  }

  async press(name, role) {
    await this.getControl(name, role).click();
  }

  /** Scrolls until the located element is at the top of its scroll view. */
  async scrollToTop(locator) {
    await locator.evaluate((element) => element.scrollIntoView());
  }

  /** Opens `initiatives`, `news`, `activity` or `profile`. */
  async openTab(tabName) {
    await this.press(this.#t(`tabs.${tabName}`), 'tab');
  }

  /** On the Identify screen, chooses a method and completes the fake provider's page. */
  async identify(person, { method = 'bank_1', decision = 'confirm' } = {}) {
    const popupPromise = this.#page.waitForEvent('popup');
    await this.getCard(this.#t(`identificationMethod.${method}`)).click();
    const popup = await popupPromise;
    await popup.waitForURL((url) => url.origin === this.#server.url);
    await popup.evaluate(submitForm, { ...person, decision });
    await expect.poll(() => popup.isClosed()).toBe(true);
  }

  /** Waits until the app has stored `text`. The query cache is written up to a second late. */
  async waitUntilStored(text) {
    await expect
      .poll(() => this.#page.evaluate(() => Object.values(localStorage).join()))
      .toContain(text);
  }

  /** Leaves the app's requests to `pathPattern` unanswered, for a loading state. */
  async holdRequests(pathPattern) {
    await this.#page.route(this.#matchApiPath(pathPattern), () => {});
  }

  /** Answers the app's requests to `pathPattern` with status 500, for an error state. */
  async failRequests(pathPattern) {
    await this.#page.route(this.#matchApiPath(pathPattern), (route) =>
      route.fulfill({ status: 500 }),
    );
  }

  /** Undoes `holdRequests` and `failRequests`. */
  async restoreRequests() {
    await this.#page.unrouteAll({ behavior: 'ignoreErrors' });
  }

  #matchApiPath(pathPattern) {
    return (url) => url.origin === this.#server.url && pathPattern.test(url.pathname);
  }
}

/** Posts `fields` to the document's own URL. It runs in the provider's page. */
function submitForm(fields) {
  const form = Object.assign(document.createElement('form'), { method: 'post' });
  for (const [name, value] of Object.entries(fields)) {
    form.append(Object.assign(document.createElement('input'), { name, value }));
  }
  document.body.appendChild(form).submit();
}
