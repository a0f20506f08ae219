import re
from pathlib import Path

from tests.content.editing import get_ids
from wattleway.content.seed import seed_content

GUIDE_PATH = Path(__file__).parents[3] / "docs" / "editing-content.md"


def run_guide_examples(session):
    seed_content(session)
    for example in re.findall(r"```sql\n(.*?)```", GUIDE_PATH.read_text("utf-8"), re.DOTALL):
        session.connection().exec_driver_sql(example)
        session.commit()


def test_guide_examples_publish_an_edited_lesson_with_its_image(client, session):
    run_guide_examples(session)

    first_card, second_card = client.get("/lessons").json()["lessons"][-1]["cards"]

    assert "#2F78C4" in client.get(first_card["image_url"]).text
    assert second_card["text"] == "Take your lights and bags with you."


def test_guide_examples_publish_every_badge_except_the_scheduled_one(client, session):
    run_guide_examples(session)

    badge_ids = set(get_ids(client.get("/badges").json()))

    assert {"bakers-dozen", "locked-tight", "metric-century"} - badge_ids == {"metric-century"}
