const ERRORS = {
  IR_01: { status: 401, type: 'invalid_request' },
  IR_04: { status: 400, type: 'invalid_request' },
  IR_06: { status: 400, type: 'invalid_request' },
  IR_08: { status: 400, type: 'invalid_request' },
  IR_09: { status: 400, type: 'invalid_request' },
  IR_13: { status: 400, type: 'invalid_request' },
  IR_14: { status: 400, type: 'invalid_request' },
  IR_16: { status: 400, type: 'invalid_request' },
  IR_29: { status: 422, type: 'invalid_request' },
  CE_00: { status: 400, type: 'connector' },
  HE_00: { status: 500, type: 'api' },
  HE_01: { status: 400, type: 'invalid_request' },
  HE_02: { status: 404, type: 'invalid_request' },
};

/** An error reply of the switch. `code` is a key of ERRORS. */
export class SwitchError extends Error {
  constructor(code, message) {
    super(message);
    this.code = code;
  }
}

function sendSwitchError(response, { code, message }) {
  const { status, type } = ERRORS[code];
  response.status(status).json({ error: { type, message, code } });
}

export function handleError(error, request, response, next) {
  if (error instanceof SwitchError) {
    sendSwitchError(response, error);
  } else if (error.type === 'entity.parse.failed') {
    sendSwitchError(response, { code: 'IR_06', message: 'Json deserialize error' });
  } else {
    next(error);
  }
}

export function sendFault(response, mode) {
  if (mode === 'busy') {
    response.sendStatus(429);
  } else if (mode === 'reject') {
    sendSwitchError(response, { code: 'CE_00', message: 'The processor refused the request' });
  } else {
    sendSwitchError(response, { code: 'HE_00', message: 'Something went wrong' });
  }
}

/** Returns `records.get(id)` or throws the switch's 404. */
export function requireRecord(records, id, recordName) {
  if (!records.has(id)) {
    throw new SwitchError('HE_02', `${recordName} does not exist in our records`);
  }
  return records.get(id);
}
