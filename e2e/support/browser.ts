import which from 'which';

export const port = Number(process.env.SUMLIGHT_PORT ?? 4173);

export const launchOptions = {
  executablePath: which.sync(process.env.SUMLIGHT_CHROMIUM ?? 'chromium'),
  args: ['--disable-gpu', '--disable-quic'],
};
