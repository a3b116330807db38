import { Catch, HttpException, HttpStatus, Logger } from "@nestjs/common";
import { describeError } from "./describe-error.js";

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
export class ErrorFilter {
  #logger = new Logger(ErrorFilter.name);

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
    this.#logger.error(describeError(exception));
    return HttpStatus.SERVICE_UNAVAILABLE;
  }
}
