/** Opens other apps. Each method rejects when no installed app handles the request. */
export interface Links {
  openDialer(phone: string): Promise<void>;
  /** Opens the messages app. `phone` is null to let the user choose the recipient. */
  openTextMessage(phone: string | null, body?: string): Promise<void>;
  openEmail(address: string): Promise<void>;
  openDirections(address: string): Promise<void>;
  openUrl(url: string): Promise<void>;
  openSystemSettings(): Promise<void>;
}
