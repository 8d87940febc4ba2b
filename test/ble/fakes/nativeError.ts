import { IS_ANDROID } from "../../platform";

export interface NativeErrorFields {
  errorCode: number;
  attErrorCode?: number;
  iosErrorCode?: number;
  androidErrorCode?: number;
}

/** A supervision timeout: the unit went out of range or lost power. */
export const LINK_LOSS_ERROR = IS_ANDROID
  ? { errorCode: 201, attErrorCode: 8 }
  : { errorCode: 201, iosErrorCode: 6 };

export const CONNECT_ERROR = IS_ANDROID
  ? { errorCode: 201, attErrorCode: 62 }
  : { errorCode: 200, iosErrorCode: 10 };

export const GATT_133_ERROR = { errorCode: 201, androidErrorCode: 133 };

export const PROTECTED_READ_ERROR = IS_ANDROID
  ? { errorCode: 402, androidErrorCode: 137 }
  : { errorCode: 402, attErrorCode: 15 };

export const PROTECTED_SUBSCRIBE_ERROR = IS_ANDROID
  ? { errorCode: 403 }
  : { errorCode: 403, attErrorCode: 15 };

/** Both platforms send an error as JSON text: in an event, or as the message of a rejection. */
export function serializeNativeError(fields: NativeErrorFields) {
  const emptyFields = { attErrorCode: null, iosErrorCode: null, androidErrorCode: null };
  return JSON.stringify({ ...emptyFields, reason: "Localized text", ...fields });
}

export function createNativeError(fields: NativeErrorFields) {
  return new Error(serializeNativeError(fields));
}
