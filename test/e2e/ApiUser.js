import { expect } from '@playwright/test';

import { API_URL } from '../browser/environment';

const POLL_INTERVAL_MS = 100;

/** One account on the real server, for arranging and inspecting state without the UI. */
export class ApiUser {
  constructor(request, session) {
    this.request = request;
    this.session = session;
  }

  static async createAnonymous(request) {
    const response = await request.post(`${API_URL}/auth/anonymous`, { failOnStatusCode: true });
    return new ApiUser(request, await response.json());
  }

  sendRequest(method, path, data) {
    const headers = { Authorization: `Bearer ${this.session.token}` };
    return this.request.fetch(API_URL + path, { method, headers, data });
  }

  async fetchJson(method, path, data) {
    const response = await this.sendRequest(method, path, data);
    await expect(response).toBeOK();
    return response.json();
  }

  getAccount() {
    return this.fetchJson('GET', '/account');
  }

  getAnalysis(analysisId) {
    return this.fetchJson('GET', `/analyses/${analysisId}`);
  }

  async listProductNames() {
    const { items } = await this.fetchJson('GET', '/analyses');
    return items.map(({ productName }) => productName);
  }

  async updateProfile(flags) {
    const defaults = { pregnant: false, sensitive: false, acneProne: false, baby: false };
    await this.fetchJson('PUT', '/account/profile', { ...defaults, ...flags });
  }

  /** Resolves to the id of a finished analysis, which consumes one quota unit. */
  async createAnalysis(productName) {
    const { id } = await this.fetchJson('POST', '/analyses/text', { text: 'Aqua, Glycerin' });
    await expect
      .poll(() => this.getAnalysis(id), { intervals: [POLL_INTERVAL_MS] })
      .toMatchObject({ status: 'done' });
    await this.fetchJson('PATCH', `/analyses/${id}`, { productName });
    return id;
  }

  async exhaustQuota() {
    const { quota } = await this.getAccount();
    for (let index = 0; index < quota.remaining; index += 1) {
      await this.createAnalysis(`Product ${index + 1}`);
    }
  }
}
