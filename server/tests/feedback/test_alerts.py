from tests.feedback.support import load_cases


def test_new_case_alerts_the_owner_with_its_id(submit_feedback, get_owner_pushes):
    submit_feedback()

    (push,) = get_owner_pushes()
    assert push.title == "New 2-star private feedback · Olivo Riverside"
    assert (push.data["type"], push.data["id"]) == ("feedback", str(load_cases()[0].id))


def test_double_submit_alerts_once(submit_feedback, get_owner_pushes):
    submit_feedback()
    submit_feedback()

    assert len(get_owner_pushes()) == 1


def test_alert_omits_contact_details_typed_into_the_name_or_message(
    submit_feedback, get_owner_pushes
):
    submit_feedback(name="ana@example.com", message="Ring me on +44 (0)20 7946 0123 tonight")

    assert [push.body for push in get_owner_pushes()] == ["•••: Ring me on ••• tonight"]
