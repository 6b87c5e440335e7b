import { z } from 'zod';

export const MIN_PASSWORD_LENGTH = 8;
export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_LINK_MINUTES = 15;
const MAX_PASSWORD_LENGTH = 200;
const MAX_EMAIL_LENGTH = 254;

const emailSchema = z
  .string('Enter your email address.')
  .trim()
  .toLowerCase()
  .min(1, 'Enter your email address.')
  .max(MAX_EMAIL_LENGTH, 'That email address is too long.')
  .pipe(z.email('Enter an email address like name@example.com.'));

// Keyboards differ in how they compose accented characters.
const passwordSchema = z
  .string('Enter your password.')
  .normalize('NFKC')
  .max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters.`);

const newPasswordSchema = passwordSchema.min(
  MIN_PASSWORD_LENGTH,
  `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
);

const CODE_MESSAGE = `Enter the ${SIGN_IN_CODE_LENGTH}-digit code from the email.`;

export const signUpSchema = z.object({ email: emailSchema, password: newPasswordSchema });

export const signInSchema = z.object({
  email: emailSchema,
  password: passwordSchema.min(1, 'Enter your password.'),
});

export const emailLinkRequestSchema = z.object({ email: emailSchema });

export const signInLinkSchema = z.object({
  token: z.string('That link is incomplete.').max(100, 'That link is not one of ours.'),
});

export const signInCodeSchema = z.object({
  email: emailSchema,
  code: z
    .string(CODE_MESSAGE)
    .overwrite((code) => code.replace(/[\s-]/g, ''))
    .regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`), CODE_MESSAGE),
});

export const passwordChangeSchema = z.object({
  current_password: passwordSchema.default(''),
  new_password: newPasswordSchema,
});

export const accountChangesSchema = z
  .object({
    notify_delivery: z.boolean(),
    notify_out_for_delivery: z.boolean(),
    notify_exception: z.boolean(),
    send_shipping_notice: z.boolean(),
    push_token: z.string().min(1).max(512).nullable(),
  })
  .partial();
