from dataclasses import dataclass


@dataclass
class Notification:
    shared_board_id: str
    event: dict
    recipient_names: list[str]


class FakePushGateway:
    """Records notifications on the class, because each task creates its own instance."""

    notifications: list[Notification] = []

    def notify(self, shared_board_id, event, recipients):
        names = [recipient.display_name for recipient in recipients]
        self.notifications.append(Notification(str(shared_board_id), event, names))
