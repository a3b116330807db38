import { Catch, Dependencies, HttpException, HttpStatus } from "@nestjs/common";
import { describeError } from "../logging/describe-error.js";
import { ErrorLogService } from "../logging/error-log.service.js";

const ERROR_CODE_BY_STATUS = new Map([
  [HttpStatus.BAD_REQUEST, "rejected"],
  [HttpStatus.NOT_FOUND, "not_found"],
  [HttpStatus.PAYLOAD_TOO_LARGE, "rejected"],
  [HttpStatus.UNPROCESSABLE_ENTITY, "rejected"],
  [HttpStatus.TOO_MANY_REQUESTS, "unavailable"],
  [HttpStatus.SERVICE_UNAVAILABLE, "unavailable"]
]);

/** Maps every exception to a status and an `{error}` body of the contract. */
@Catch()
@Dependencies(ErrorLogService)
export class ErrorFilter {
  #errorLogService;

  constructor(errorLogService) {
    this.#errorLogService = errorLogService;
  }

  catch(exception, host) {
    const status = this.#getStatus(exception);
    const reply = host.switchToHttp().getResponse();
    reply.status(status).send({ error: ERROR_CODE_BY_STATUS.get(status) });
  }

  #getStatus(exception) {
    const status =
      exception instanceof HttpException ? exception.getStatus() : exception.statusCode;
    if (ERROR_CODE_BY_STATUS.has(status)) return status;
    if (status >= 400 && status < 500) return HttpStatus.BAD_REQUEST;
    this.#errorLogService.logError(describeError(exception));
    return HttpStatus.SERVICE_UNAVAILABLE;
  }
}
