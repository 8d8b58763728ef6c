export interface DeviceAuthentication {
  /** Resolves whether the device has a passcode or enrolled biometrics. */
  isAvailable(): Promise<boolean>;
  /** Asks for biometrics, with the passcode as fallback. Resolves whether the user passed. */
  authenticate(promptMessage: string): Promise<boolean>;
  /** Sets whether the task switcher must not show the app's content. */
  setContentHidden(isHidden: boolean): Promise<void>;
}
