"""Marks a paragraph that continues below the edge of the photo."""

from cv2.typing import MatLike

from dewcode.recognition.layout import TextBlock
from dewcode.recognition.transcription import MIN_UNREADABLE_COUNT, UNREADABLE_CHARACTER

# Distances below the centre line, in line heights.
BASELINE_DEPTH = 0.3
COMMA_DEPTH = 0.5
# A last line under this share of the longest one usually ends its paragraph.
MIN_FULL_LINE_SHARE = 0.7


def mark_cut_end(text: str, block: TextBlock, photo_mask: MatLike) -> str:
    """Append an unreadable line to `text` if the edge cuts the last line of `block`."""
    if not (text and _is_last_line_cut(block, photo_mask)):
        return text
    # A comma without its tail is read as a full stop, which would end a list.
    return f"{text.removesuffix('.')}\n{UNREADABLE_CHARACTER * MIN_UNREADABLE_COUNT}"


def _is_last_line_cut(block: TextBlock, photo_mask: MatLike) -> bool:
    """A short line counts only if its letters are cut, as when it slants out of the photo."""
    line = block[-1]
    depth = COMMA_DEPTH if _has_full_last_line(block) else BASELINE_DEPTH
    row = round(line.ys[-1] + depth * line.height)
    return not photo_mask[row:, int(line.right)].any()


def _has_full_last_line(block: TextBlock) -> bool:
    widths = [line.right - line.left for line in block]
    return widths[-1] >= MIN_FULL_LINE_SHARE * max(widths)
