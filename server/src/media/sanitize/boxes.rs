//! Random access to the boxes of an MP4 or QuickTime file.

use std::fs::File;
use std::io::{self, Read, Seek, SeekFrom};
use std::ops::Range;
use std::os::unix::fs::FileExt;

use mp4_atom::{Atom, FourCC, Header, ReadFrom};

use super::{ProcessingResult, UNSUPPORTED_FORMAT};

// These two bound the memory that a malformed file can occupy.
const MAX_CHILD_COUNT: usize = 4096;
const MAX_DECODED_BOX_BYTES: u64 = 1024 * 1024;

/// The offset of the type in a box header, after the 32-bit size.
const KIND_OFFSET: u64 = 4;

#[derive(Clone)]
pub struct FileBox<'a> {
    file: &'a File,
    kind: FourCC,
    header_offset: u64,
    pub body: Range<u64>,
}

impl<'a> FileBox<'a> {
    /// Returns a pseudo-box whose children are the top-level boxes of `file`.
    pub fn from_file(file: &'a File) -> io::Result<Self> {
        Ok(Self {
            file,
            kind: FourCC::new(b"root"),
            header_offset: 0,
            body: 0..file.metadata()?.len(),
        })
    }

    pub fn has_kind(&self, kind: &[u8; 4]) -> bool {
        self.kind == FourCC::new(kind)
    }

    /// Returns the children that precede the first bytes that are not a complete box.
    pub fn list_children(&self) -> ProcessingResult<Vec<Self>> {
        let mut children = Vec::new();
        let mut offset = self.body.start;
        while let Some(child) = self.read_child(offset)? {
            if children.len() == MAX_CHILD_COUNT {
                return Err(UNSUPPORTED_FORMAT);
            }
            offset = child.body.end;
            children.push(child);
        }
        Ok(children)
    }

    pub fn list_children_of_kind(&self, kind: impl Into<FourCC>) -> ProcessingResult<Vec<Self>> {
        let kind = kind.into();
        let mut children = self.list_children()?;
        children.retain(|child| child.kind == kind);
        Ok(children)
    }

    /// Rejects the file unless exactly one child has `kind`.
    pub fn require_child(&self, kind: impl Into<FourCC>) -> ProcessingResult<Self> {
        match self.list_children_of_kind(kind)?.as_slice() {
            [child] => Ok(child.clone()),
            _ => Err(UNSUPPORTED_FORMAT),
        }
    }

    pub fn has_child(&self, kind: impl Into<FourCC>) -> ProcessingResult<bool> {
        Ok(!self.list_children_of_kind(kind)?.is_empty())
    }

    pub fn decode_child<T: Atom>(&self) -> ProcessingResult<T> {
        let Range { start, end } = self.require_child(T::KIND)?.body;
        if end - start > MAX_DECODED_BOX_BYTES {
            return Err(UNSUPPORTED_FORMAT);
        }
        let mut body = vec![0; (end - start) as usize];
        self.file.read_exact_at(&mut body, start)?;
        T::decode_body(&mut body.as_slice()).map_err(|_| UNSUPPORTED_FORMAT)
    }

    /// Reads the four-character code at `body_offset`.
    pub fn read_code(&self, body_offset: u64) -> ProcessingResult<[u8; 4]> {
        let mut code = [0; 4];
        let offset = self.body.start + body_offset;
        if offset + code.len() as u64 > self.body.end {
            return Err(UNSUPPORTED_FORMAT);
        }
        self.file.read_exact_at(&mut code, offset)?;
        Ok(code)
    }

    /// Erases each child that is not of one of `kinds`, and any bytes after the last child.
    pub fn retain_children(&self, kinds: &[&[u8; 4]]) -> ProcessingResult<()> {
        let mut children_end = self.body.start;
        for child in self.list_children()? {
            if !kinds.iter().any(|kind| child.has_kind(kind)) {
                child.erase()?;
            }
            children_end = child.body.end;
        }
        Ok(write_zeros(self.file, children_end..self.body.end)?)
    }

    /// Replaces the box with a zeroed `free` box of equal size, which keeps every offset valid.
    pub fn erase(&self) -> io::Result<()> {
        self.file
            .write_all_at(b"free", self.header_offset + KIND_OFFSET)?;
        write_zeros(self.file, self.body.clone())
    }

    fn read_child(&self, header_offset: u64) -> io::Result<Option<Self>> {
        let mut file = self.file;
        file.seek(SeekFrom::Start(header_offset))?;
        let Ok(header) = Header::read_from(&mut file.take(self.body.end - header_offset)) else {
            return Ok(None);
        };
        let start = file.stream_position()?;
        // A box without a size extends to the end of its parent.
        let end = header
            .size
            .map_or(self.body.end, |size| start.saturating_add(size as u64));
        Ok((end <= self.body.end).then_some(Self {
            file,
            kind: header.kind,
            header_offset,
            body: start..end,
        }))
    }
}

pub fn write_zeros(mut file: &File, range: Range<u64>) -> io::Result<()> {
    file.seek(SeekFrom::Start(range.start))?;
    io::copy(&mut io::repeat(0).take(range.end - range.start), &mut file)?;
    Ok(())
}
