import type { components, operations } from './generated/api';

type JsonContent<Message> = Message extends { content: { 'application/json': infer Body } } ? Body : never;

type RequestBody<Name extends keyof operations> = JsonContent<operations[Name]['requestBody']>;

export type ResponseBody<Name extends keyof operations> = operations[Name]['responses'] extends { 200: infer Response }
  ? JsonContent<Response>
  : never;

/** The server's codes, and the two failures that have no reply. */
export type ApiErrorCode = components['schemas']['Error']['code'] | 'unreachable' | 'timeout';

export type Account = ResponseBody<'verifyCode'>['account'];

export type CodePurpose = NonNullable<RequestBody<'requestCode'>['purpose']>;

/** The operations of server/openapi.json. Each rejects with an `ApiError`, after 20 s at the latest. */
export interface ApiClient {
  requestCode(body: RequestBody<'requestCode'>): Promise<void>;
  verifyCode(body: RequestBody<'verifyCode'>): Promise<ResponseBody<'verifyCode'>>;
  verifyPinResetCode(body: RequestBody<'verifyPinResetCode'>): Promise<void>;
  signOut(token: string): Promise<void>;
  deleteAccount(token: string): Promise<void>;
  answerQuestion(body: RequestBody<'answerQuestion'>, token?: string): Promise<ResponseBody<'answerQuestion'>>;
  suggestLimits(body: RequestBody<'suggestLimits'>): Promise<ResponseBody<'suggestLimits'>>;
  registerPush(token: string): Promise<void>;
  listPushMessages(token: string): Promise<ResponseBody<'listPushMessages'>>;
  acknowledgePushMessages(body: RequestBody<'acknowledgePushMessages'>, token: string): Promise<void>;
}
