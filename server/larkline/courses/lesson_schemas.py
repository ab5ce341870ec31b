from enum import StrEnum
from uuid import UUID, uuid4

from pydantic import Field

from larkline.core.rich_text import RichText
from larkline.core.schemas import ApiModel, Name

MAX_OUTLINE_ITEM_COUNT = 5000
MAX_DURATION_MIN = 1440


class LessonFormat(StrEnum):
    VIDEO = "video"
    PDF = "pdf"
    FILE = "file"
    READING = "reading"


class LessonSummary(ApiModel):
    id: UUID
    title: str
    format: LessonFormat
    duration_min: int | None
    is_published: bool


class ModuleOutline(ApiModel):
    id: UUID
    title: str
    lessons: list[LessonSummary]


class CourseOutline(ApiModel):
    modules: list[ModuleOutline]


class ModuleOrder(ApiModel):
    id: UUID
    lesson_ids: list[UUID] = Field(max_length=MAX_OUTLINE_ITEM_COUNT)


class OutlineOrder(ApiModel):
    modules: list[ModuleOrder] = Field(max_length=MAX_OUTLINE_ITEM_COUNT)


class CourseModuleFields(ApiModel):
    title: Name


class CourseModuleCreate(CourseModuleFields):
    id: UUID = Field(default_factory=uuid4)
    course_id: UUID


class LessonFields(ApiModel):
    title: Name
    body: RichText = ""
    video_media_id: UUID | None = None
    # Ignored when video_media_id is set.
    video_url: str | None = Field(default=None, max_length=2000)
    file_media_id: UUID | None = None
    duration_min: int | None = Field(default=None, ge=1, le=MAX_DURATION_MIN)
    is_published: bool = True


class LessonCreate(LessonFields):
    id: UUID = Field(default_factory=uuid4)
    module_id: UUID


class LessonMedia(ApiModel):
    id: UUID
    file_name: str
    content_type: str
    byte_count: int


class LessonRecord(ApiModel):
    id: UUID
    course_id: UUID
    module_id: UUID
    title: str
    body: str
    video: LessonMedia | None
    video_url: str | None
    file: LessonMedia | None
    duration_min: int | None
    is_published: bool


class LessonResponse(LessonRecord):
    module: str = Field(description="The title of the module.")
    order: int = Field(description="The position within the module.")
    file_url: str | None = Field(description="A signed URL that expires.")
