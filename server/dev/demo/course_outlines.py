from dataclasses import dataclass

from larkline.courses.lesson_schemas import LessonFormat


@dataclass(frozen=True)
class DemoLesson:
    title: str
    format: LessonFormat
    duration_min: int | None
    introduction: str
    exercises: tuple[str, ...] = ()
    is_published: bool = True


DemoOutline = dict[str, list[DemoLesson]]

CONFIDENT_PRICING: DemoOutline = {
    "Know your numbers": [
        DemoLesson(
            "Welcome",
            LessonFormat.VIDEO,
            4,
            "In eight short lessons you’ll choose a price you can say without flinching.",
            ("Write down what you charge today.", "Note how it feels to say it out loud."),
        ),
        DemoLesson(
            "What an hour really costs",
            LessonFormat.READING,
            None,
            "A one-hour session is never one hour. Add the preparation, the notes and the "
            "messages in between, and most coaches find it is <b>closer to two</b>.",
            (
                "Track one client for a week.",
                "Count every minute, not only the call.",
                "Divide your fee by the real total.",
            ),
        ),
        DemoLesson(
            "Set your floor price",
            LessonFormat.VIDEO,
            12,
            "Your floor is the price below which the work costs you money. It isn’t what you "
            "charge. It’s the number that makes <b>no</b> easy to say.",
            (
                "Add up a year of costs, tax and the salary you need.",
                "Count the sessions you can give without burning out.",
                "Divide the first by the second.",
            ),
        ),
    ],
    "Say it out loud": [
        DemoLesson(
            "The price conversation",
            LessonFormat.VIDEO,
            9,
            "Name the result, name the price, then stop talking.",
            ("Record yourself saying your price.", "Count to five before you say anything else."),
        ),
        DemoLesson(
            "Scripts workbook",
            LessonFormat.PDF,
            None,
            "Put the three hardest moments into your own words before your next call.",
            (
                "How I state my price",
                "How I answer a request for a discount",
                "How I close the call",
            ),
        ),
    ],
    "Raise with confidence": [
        DemoLesson(
            "From hours to packages",
            LessonFormat.VIDEO,
            11,
            "Clients buy an outcome. A package lets you price the outcome and not the clock.",
        ),
        DemoLesson(
            "Telling current clients",
            LessonFormat.READING,
            None,
            "Give two months’ notice, one clear number and no apology.",
        ),
        DemoLesson(
            "Your next 90 days",
            LessonFormat.VIDEO,
            6,
            "Quote your new price to the next ten people before you judge it.",
        ),
        DemoLesson(
            "Bonus: payment plans",
            LessonFormat.READING,
            None,
            "When to offer one, and what to add for it.",
            is_published=False,
        ),
    ],
}
MASTERMIND_LIBRARY: DemoOutline = {
    "Start here": [
        DemoLesson(
            "How the mastermind works",
            LessonFormat.VIDEO,
            7,
            "We meet twice a month. Bring one decision that you’re stuck on.",
        ),
        DemoLesson(
            "Preparing for your hot seat",
            LessonFormat.READING,
            None,
            "Twenty minutes go quickly. Send your question a day ahead.",
        ),
    ],
    "Replays": [
        DemoLesson(
            "Planning a calm launch",
            LessonFormat.VIDEO,
            52,
            "The four-week plan, with Grace’s launch as the example.",
        ),
    ],
}
FIRST_CLIENTS: DemoOutline = {
    "Find your people": [
        DemoLesson(
            "Who do you already know?",
            LessonFormat.READING,
            None,
            "Your first five clients are at most one introduction away.",
        ),
    ],
}
