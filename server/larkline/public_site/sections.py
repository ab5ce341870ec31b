"""Groups a page's blocks into the sections and rows of the HTML layout."""

import itertools
from collections.abc import Iterable
from dataclasses import dataclass

from larkline.funnels.blocks import Block, BlockBackground, DividerBlock


@dataclass
class BlockRow:
    blocks: list[Block]

    @property
    def side_block(self) -> Block | None:
        """The block that a wide screen shows beside the others."""
        return next((block for block in self.blocks if block.style.column != "main"), None)


@dataclass
class Section:
    background: BlockBackground
    rows: list[BlockRow]


def group_sections(blocks: Iterable[Block]) -> list[Section]:
    groups = itertools.groupby(blocks, lambda block: block.style.background)
    return [Section(background, _group_rows(group)) for background, group in groups]


def _group_rows(blocks: Iterable[Block]) -> list[BlockRow]:
    rows: list[BlockRow] = []
    for block in blocks:
        if rows and _can_join_row(rows[-1], block):
            rows[-1].blocks.append(block)
        else:
            rows.append(BlockRow([block]))
    return rows


def _can_join_row(row: BlockRow, block: Block) -> bool:
    """A divider is a row of its own, and a row has at most one side block."""
    if isinstance(block, DividerBlock) or isinstance(row.blocks[0], DividerBlock):
        return False
    return block.style.column == "main" or row.side_block is None
