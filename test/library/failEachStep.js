const STEPS = {
  db: ['intercept'],
  files: ['sizeOf', 'readUri', 'adopt', 'write', 'read', 'remove', 'list'],
  imaging: ['inspect', 'openSheet', 'thumbnail'],
  crypto: ['sha256'],
};

/**
 * Runs a job again and again on a fresh phone, with a different one of its SQL statements and
 * service calls failing each time. It must reject with nothing changed, or succeed and pass
 * `expectDone`. `prepare()` gives `{ phone, job }`. Returns the calls whose failure rejected it.
 */
export async function failEachStep(prepare, expectDone) {
  const fatal = new Set();
  for (let failing = 0; ; failing += 1) {
    const { phone, job } = await prepare();
    const before = phone.dump();
    let callsLeft = failing;
    let failed = null;
    for (const [service, methods] of Object.entries(STEPS)) {
      for (const method of methods) {
        const original = phone[service][method];
        phone[service][method] = async (...values) => {
          if (callsLeft-- !== 0) return original(...values);
          failed = service === 'db' ? 'sql' : method;
          throw new Error(`${failed} failed`);
        };
      }
    }

    const [{ status }] = await Promise.allSettled([job()]);
    callsLeft = -1;
    if (status === 'rejected') {
      fatal.add(failed);
      expect(phone.dump()).toEqual(before);
    } else {
      await expectDone(phone);
    }
    expect(phone.imaging.sheets.filter((sheet) => !sheet.disposed)).toEqual([]);
    if (!failed) return [...fatal].sort().join(' ');
  }
}
