import {createNote} from './support';

export function describeSockets(fixture) {
  function waitForMessage(type) {
    return new Promise(resolve =>
      fixture.sockets.subscribe(
        message => message.type === type && resolve(message),
      ),
    );
  }

  beforeEach(async () => {
    fixture.sockets.setCredentials([fixture.member]);
    await waitForMessage('ready');
  });

  it('sends a commit as the page that changes returns', async () => {
    const message = waitForMessage('changes');

    await fixture.owner.sendNotes([createNote('Rice')]);

    expect(await message).toEqual({
      type: 'changes',
      sharedBoardId: fixture.id,
      since: 0,
      ...(await fixture.member.getChanges()),
    });
  });

  it('delivers an event through the push gateway', async () => {
    const {pushGateway, owner, member} = fixture;
    pushGateway.register(member.memberId, member.token);
    const event = new Promise(resolve => pushGateway.onReceive(resolve));

    await owner.sendNotes([createNote('Rice')]);

    expect([await event]).toEqual((await member.getChanges()).events);
  });

  it('tells a removed member that the membership changed', async () => {
    const message = waitForMessage('membership');

    await fixture.owner.removeMember(fixture.member);

    expect((await message).sharedBoardId).toBe(fixture.id);
  });
}
