import JailMonkey from 'jail-monkey'

export interface DeviceIntegrity {
  /** True on a rooted Android phone or a jailbroken iPhone. */
  isRooted: () => boolean
}

let isRooted: boolean | undefined

export const nativeDeviceIntegrity: DeviceIntegrity = {
  // The check reads the file system on the JavaScript thread, so it runs once.
  isRooted: () => (isRooted ??= JailMonkey.isJailBroken()),
}
