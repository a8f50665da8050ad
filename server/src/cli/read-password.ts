import promptPassword from '@inquirer/password';

export async function readAdminPassword(): Promise<string> {
  if (process.env.ADMIN_PASSWORD) {
    return process.env.ADMIN_PASSWORD;
  }
  if (!process.stdin.isTTY) {
    throw new Error('ADMIN_PASSWORD is required when standard input is not a terminal');
  }
  return promptPassword({ message: 'Administrator password:', mask: true });
}
