// A refusal that also says which API error it is.
import { Refusal, type ApiErrorBody, type ApiErrorCode } from '@aqb/domain';

export class ApiFailure extends Refusal {
  constructor(
    readonly code: ApiErrorCode,
    message: string,
    readonly details: Omit<ApiErrorBody, 'code' | 'message'> = {},
  ) {
    super(message);
  }
}
